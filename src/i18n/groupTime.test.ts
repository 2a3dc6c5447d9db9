import {computeGroupWallClock, formatDateTimeRange, formatDeadline} from './groupTime';

it.each([
  ['2026-06-15T21:00:00-04:00', {date: '2026-06-15', time: '22:30'}],
  ['2026-06-16T01:00:00+00:00', {date: '2026-06-16', time: '02:30'}],
  ['2026-06-16T06:45:00+05:45', {date: '2026-06-16', time: '08:15'}],
])("reads the group's clock at 02:30 UTC from the offset of %s", (groupNow, expectedWallClock) => {
  expect(computeGroupWallClock(groupNow, new Date('2026-06-16T02:30Z'))).toEqual(expectedWallClock);
});

it.each([
  ['2026-10-31T18:00:00-04:00', '2026-10-31T19:30:00-04:00', 'Today, 18:00–19:30'],
  ['2026-10-31T23:00:00-04:00', '2026-11-01T00:00:00-04:00', 'Today, 23:00–24:00'],
  ['2026-10-31T18:00:00-04:00', '2026-11-02T10:00:00-05:00', 'Today, 18:00 – Mon 2 Nov, 10:00'],
])('formats %s to %s as %s', (startsAt, endsAt, expectedText) => {
  expect(formatDateTimeRange({startsAt, endsAt}, '2026-10-31')).toBe(expectedText);
});

it("formats a deadline in the group's time", () => {
  expect(formatDeadline('2026-11-01T06:00:00+13:00')).toBe('06:00 on Sun 1 Nov');
});

import {computeLastBookableDate, validateBooking} from './bookingRules';

const RULES = {maxBookingMinutes: 90, maxActiveBookings: 2, maxAdvanceDays: null};

/** The court opens 07:15–22:15 UTC, and it is 12:15 on 15 June 2026. */
function listViolationCodes({
  date = '2026-06-16',
  times = '18:15-19:15',
  active = true,
  slotMinutes = 30,
  activeBookingCount = 0,
  ...rules
}) {
  const parseTimes = (range: string) => {
    const [startsAt, endsAt] = range.split('-').map(time => new Date(`${date}T${time}Z`));
    return {startsAt, endsAt};
  };
  const attempt = {
    period: parseTimes(times),
    court: {active, slotMinutes},
    rules: {...RULES, ...rules},
    activeBookingCount,
    now: new Date('2026-06-15T12:15Z'),
  };
  const calendar = {today: '2026-06-15', startDate: date, openingPeriod: parseTimes('07:15-22:15')};
  return validateBooking(attempt, calendar).map(violation => violation.code);
}

describe('validateBooking', () => {
  it.each([
    {times: '07:15-08:45'},
    {times: '21:45-22:15'},
    {date: '2026-06-15', times: '12:15-12:45'},
    {date: '2027-06-15', times: '12:15-12:45'},
    {date: '2026-06-22', maxAdvanceDays: 7},
    {activeBookingCount: 1},
  ])('accepts %j', overrides => {
    expect(listViolationCodes(overrides)).toEqual([]);
  });

  it.each([
    [{date: '2026-06-15', times: '11:45-12:45'}, 'reservation_in_past'],
    [{date: '2027-06-15', times: '12:45-13:15'}, 'reservation_too_far_ahead'],
    [{date: '2026-06-23', maxAdvanceDays: 7}, 'reservation_outside_window'],
    [{active: false}, 'court_inactive'],
    [{times: '06:45-07:45'}, 'reservation_outside_hours'],
    [{times: '21:45-22:45'}, 'reservation_outside_hours'],
    [{times: '18:00-19:00'}, 'reservation_misaligned'],
    [{times: '18:15-19:00'}, 'reservation_misaligned'],
    [{times: '18:15:01-19:15:01'}, 'reservation_misaligned'],
    [{times: '18:15-19:45', slotMinutes: 60}, 'reservation_misaligned'],
    [{times: '18:15-20:15'}, 'reservation_too_long'],
    [{activeBookingCount: 2}, 'reservation_quota_reached'],
  ])('refuses %j with %s', (overrides, expectedCode) => {
    expect(listViolationCodes(overrides)).toEqual([expectedCode]);
  });
});

it.each([
  [7, '2026-06-22'],
  [365, '2027-06-14'],
  [null, '2027-06-14'],
])('with maxAdvanceDays %s, offers dates until %s', (maxAdvanceDays, expectedDate) => {
  expect(computeLastBookableDate('2026-06-15', maxAdvanceDays)).toBe(expectedDate);
});

import {describeSeason} from './seasonText';

const SEASON = {status: 'active', startsOn: '2026-12-01', endsOn: '2027-02-28'};

it.each([
  ['2026-11-30', 'Starts tomorrow'],
  ['2027-01-08', '51 days left'],
  ['2027-02-28', 'Last day'],
  ['2027-03-01', 'Waiting to be closed'],
])('describes an active season on %s as "%s"', (today, expectedState) => {
  expect(describeSeason(SEASON, today)).toBe(`1 Dec – 28 Feb · ${expectedState}`);
});

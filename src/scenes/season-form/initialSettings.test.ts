import {buildSeason} from '@tramline/domain';
import {buildSeasonRecord} from '../../../domain/src/testing/seasonBuilders';
import {buildInitialSettings} from './initialSettings';

it.each([
  [1, 1, 6],
  [7, 1, 7],
  [16, 3, 6],
  [60, 10, 6],
  [200, 10, 12],
])(
  'suggests for %i members %i divisions of %i',
  (memberCount, divisionCount, playersPerDivision) => {
    const settings = buildInitialSettings({members: Array(memberCount)}, '2026-06-15');

    expect(settings).toMatchObject({divisionCount, playersPerDivision});
  },
);

it.each([
  ['active', {startsOn: '2026-09-01', endsOn: '2026-12-01'}],
  ['closed', {startsOn: '2026-08-01', endsOn: '2026-10-31'}],
])('repeats the duration of a previous season that is %s', (status, expectedDates) => {
  const previousSeason = buildSeason(buildSeasonRecord(['ABCD'], {status}));

  expect(buildInitialSettings({previousSeason}, '2026-08-01')).toMatchObject(expectedDates);
});

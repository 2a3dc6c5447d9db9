import {buildLevelHistory, selectLevelRange} from './levelHistory';

const TODAY = '2026-06-15';

function buildPoints(levelsByDate: Record<string, number>) {
  return Object.entries(levelsByDate).map(([date, level]) => ({date, level}));
}

it('starts a history the day before the first match, and keeps the last level of each date', () => {
  const results = [
    {playedOn: '2026-03-01', levelBefore: 3.5, levelAfter: 3.55},
    {playedOn: '2026-03-01', levelBefore: 3.55, levelAfter: 3.6},
    {playedOn: '2026-03-08', levelBefore: 3.6, levelAfter: 3.65},
  ].map(result => ({...result, isWinner: true, levelGap: 0}));

  expect(buildLevelHistory(results)).toEqual(
    buildPoints({'2026-02-28': 3.5, '2026-03-01': 3.6, '2026-03-08': 3.65}),
  );
});

describe('selectLevelRange', () => {
  const history = buildPoints({'2026-02-28': 3.5, '2026-03-01': 3.6, '2026-04-20': 3.7});

  it.each([
    [1, {'2026-05-15': 3.7, [TODAY]: 3.7}],
    [3, {'2026-03-15': 3.6, '2026-04-20': 3.7, [TODAY]: 3.7}],
    [12, {'2026-02-28': 3.5, '2026-03-01': 3.6, '2026-04-20': 3.7, [TODAY]: 3.7}],
    [null, {'2026-02-28': 3.5, '2026-03-01': 3.6, '2026-04-20': 3.7, [TODAY]: 3.7}],
  ])('selects monthCount %s', (monthCount, expectedLevels) => {
    expect(selectLevelRange(history, monthCount, TODAY)).toEqual(buildPoints(expectedLevels));
  });

  it("keeps a match dated after the phone's date", () => {
    expect(selectLevelRange(history, 12, '2026-04-19')).toEqual(history);
  });

  it('returns no points without a history', () => {
    expect(selectLevelRange([], 3, TODAY)).toEqual([]);
  });
});

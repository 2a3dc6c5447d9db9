import {buildSeasonRecord, parseFixture} from '../testing/seasonBuilders';
import {buildSeason} from './buildSeason';

function computeStandings(results: string[], overrides = {}) {
  const fixtures = results.map(result => parseFixture(result));
  return buildSeason(buildSeasonRecord(['ABCD'], {fixtures, ...overrides})).divisions[0].standings;
}

function computeOrder(results: string[], overrides = {}) {
  return computeStandings(results, overrides)
    .map(({player}) => player.profileId)
    .join('');
}

function computeStanding(profileId: string, results: string[]) {
  return computeStandings(results).find(({player}) => player.profileId === profileId);
}

describe('the order', () => {
  it.each([
    ['seeding order, without results', [], 'ABCD'],
    ['points', ['D C 6-4 6-4'], 'DCAB'],
    ['set difference', ['A C 6-0 4-6 6-0', 'B D 6-4 6-4'], 'BACD'],
    ['head-to-head before game difference', ['B A 7-5 7-5', 'A C 6-0 6-0', 'D B 6-0 6-0'], 'BADC'],
    ['game difference', ['A C 6-4 6-4', 'B D 6-0 6-0'], 'BACD'],
  ])('follows %s', (_criterion, results, expectedOrder) => {
    expect(computeOrder(results)).toBe(expectedOrder);
  });

  it('follows wins before set difference', () => {
    // D has 2 points from two walkovers, and A has 2 from one straight-sets win.
    const results = ['D B', 'D C', 'A B 6-0 6-0'];

    expect(computeOrder(results, {winPoints: 2, walkoverPoints: 1})).toBe('DABC');
  });

  it.each(['012', '021', '102', '120', '201', '210'])(
    'is the same for a three-way cycle entered in order %s',
    inputOrder => {
      const cycle = ['A B 6-4 6-4', 'B C 6-4 6-4', 'C A 6-4 6-4'];

      expect(computeOrder([...inputOrder].map(index => cycle[index]))).toBe('ABCD');
    },
  );
});

describe('the totals', () => {
  it.each([
    ['a win', 'A B 6-4 3-6 6-0', {wins: 1, points: 3, setDifference: 1, gameDifference: 5}],
    ['a loss', 'B A 6-4 6-3', {losses: 1, points: 1, setDifference: -2, gameDifference: -5}],
    ['a walkover win', 'A B', {wins: 1, points: 3, setDifference: 0, gameDifference: 0}],
    ['a walkover loss', 'B A', {losses: 1, points: 0, setDifference: 0, gameDifference: 0}],
    [
      'a win by retirement',
      'A B 2-6 1-3 retired',
      {wins: 1, setDifference: -1, gameDifference: -4},
    ],
  ])('count %s', (_description, result, expectedTotals) => {
    expect(computeStanding('A', [result])).toMatchObject({playedCount: 1, ...expectedTotals});
  });
});

describe('movement', () => {
  function listMovements(overrides) {
    const season = buildSeason(buildSeasonRecord(['ABCD', 'EFGH', 'IJKL'], overrides));
    return season.divisions.map(({standings}) => standings.map(standing => standing.movement));
  }

  it('exempts the top and the bottom division in the impossible direction', () => {
    expect(listMovements({status: 'closed', promotionCount: 2})).toEqual([
      ['stay', 'stay', 'stay', 'down'],
      ['up', 'up', 'stay', 'down'],
      ['up', 'up', 'stay', 'stay'],
    ]);
  });

  it('is null until the season closes', () => {
    expect(listMovements({status: 'active'})[1]).toEqual([null, null, null, null]);
  });
});

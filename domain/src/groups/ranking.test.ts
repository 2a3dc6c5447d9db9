import {computeRanking, hasPodium} from './ranking';

function buildTotals(displayName: string, wins: number, losses: number, setDifference = 0) {
  return {
    player: {profileId: displayName, displayName, photoKey: null, level: 3.5},
    wins,
    losses,
    setDifference,
  };
}

it.each([
  ['points before wins', buildTotals('Zoe', 0, 4), buildTotals('Ana', 1, 0)],
  ['wins before set difference', buildTotals('Zoe', 2, 0, 2), buildTotals('Ana', 1, 3, 3)],
  ['set difference before name', buildTotals('Zoe', 1, 0, 2), buildTotals('Ana', 1, 0, 1)],
  ['name, ignoring case and accents', buildTotals('érica', 0, 0), buildTotals('Zoe', 0, 0)],
])('orders by %s', (_criterion, first, second) => {
  expect(computeRanking([second, first])).toMatchObject([first, second]);
});

it('gives tied members one rank and skips the next', () => {
  const ranking = computeRanking([
    buildTotals('Ana', 2, 0),
    buildTotals('Bia', 1, 0),
    buildTotals('Caio', 1, 0),
    buildTotals('Duda', 0, 0),
  ]);

  expect(ranking.map(entry => entry.rank)).toEqual([1, 2, 2, 4]);
});

it.each([
  [[1, 2, 3], true],
  [[1, 2, 3, 4, 4], true],
  [[1, 2], false],
  [[1, 1, 3], false],
  [[1, 2, 3, 3], false],
])('hasPodium for the ranks %j is %s', (ranks, expected) => {
  expect(hasPodium(ranks.map(rank => ({rank})))).toBe(expected);
});

import {
  buildWinLoss,
  computeTotals,
  countTiebreaksWon,
  findAreaToImprove,
  getOpponentBand,
  hasDecidingSet,
} from '.';
import {buildMatchPlayer, parseSets} from '../testing/builders';

it.each([
  [5, 3, 63],
  [23, 17, 58],
  [1, 2, 33],
  [0, 4, 0],
  [0, 0, null],
])('rounds the rate of %i wins and %i losses half up, to %s', (wins, losses, expectedRate) => {
  expect(buildWinLoss(wins, losses).winRate).toBe(expectedRate);
});

it.each([
  ['LWWW', 'W3'],
  ['WWLL', 'L2'],
  ['WW', 'W2'],
  ['', null],
])('gives results %j, oldest first, the streak %s', (results, expectedStreak) => {
  const outcomes = Array.from(results, letter => ({isWinner: letter === 'W'}));

  expect(computeTotals(outcomes).streak).toBe(expectedStreak);
});

it.each([
  [0.25, 'stronger'],
  [0.24995, 'similar'],
  [-0.24995, 'similar'],
  [-0.25, 'weaker'],
])('puts levelGap %d in band %s', (levelGap, expectedBand) => {
  expect(getOpponentBand(levelGap)).toBe(expectedBand);
});

it.each([
  ['bo3', '7-6(7-5) 6-7(5-7) 7-5', 1],
  ['bo3_mtb', '7-6(7-5) 4-6 1-0(10-8)', 2],
  ['pro8', '9-8(7-3)', 1],
  ['bo3', '6-4 6-6(5-2)', 0],
] as const)("counts side 1's tiebreaks in %s %s as %i", (scoring, sets, expectedCount) => {
  const score = {scoring, sets: parseSets(sets), retiredSide: null};

  expect(countTiebreaksWon(score, 1)).toBe(expectedCount);
});

it.each([
  ['bo3', '6-4 4-6 6-3', true],
  ['bo3_mtb', '6-4 4-6 1-0(10-8)', true],
  ['bo5', '6-4 4-6 6-3 4-6 6-3', true],
  ['bo3', '6-4 6-3', false],
  ['bo3', '6-4 4-6 3-1', false],
  ['bo5', '6-4 6-4 6-3', false],
  ['pro8', '8-6', false],
] as const)('finds a deciding set in %s %s: %s', (scoring, sets, isExpected) => {
  expect(hasDecidingSet({scoring, sets: parseSets(sets), retiredSide: null})).toBe(isExpected);
});

describe('findAreaToImprove', () => {
  const noResults = buildWinLoss(0, 0);
  const emptyBreakdowns = {
    formats: {singles: noResults, doubles: noResults},
    opponentBands: {stronger: noResults, similar: noResults, weaker: noResults},
    tiebreaks: noResults,
    decidingSets: noResults,
    headToHeads: [],
  };

  it('ignores a category with fewer than 5 results', () => {
    expect(findAreaToImprove({...emptyBreakdowns, tiebreaks: buildWinLoss(0, 4)})).toBeNull();
  });

  it.each([
    ['doubles', {formats: {singles: noResults, doubles: buildWinLoss(1, 4)}}],
    ['weaker', {opponentBands: {...emptyBreakdowns.opponentBands, weaker: buildWinLoss(1, 4)}}],
    ['decidingSets', {decidingSets: buildWinLoss(1, 4)}],
    ['headToHead', {headToHeads: [{opponent: buildMatchPlayer(2, 'Tom'), ...buildWinLoss(1, 4)}]}],
  ])('picks %s when it has the lowest rate', (expectedCategory, overrides) => {
    const breakdowns = {...emptyBreakdowns, tiebreaks: buildWinLoss(2, 3), ...overrides};

    expect(findAreaToImprove(breakdowns)).toMatchObject({category: expectedCategory, winRate: 20});
  });

  it('picks the category with more results when rates are equal', () => {
    const rates = {tiebreaks: buildWinLoss(2, 3), decidingSets: buildWinLoss(4, 6)};

    expect(findAreaToImprove({...emptyBreakdowns, ...rates}).category).toBe('decidingSets');
  });
});

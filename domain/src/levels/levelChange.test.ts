import {buildMatchPlayer} from '../testing/builders';
import {computeLevelChanges, computeWinProbability} from './levelChange';
import {predictLevelChanges} from './matchLevels';

/** The first half of `levels` wins. */
function computeLevelsAfter(levels: number[]) {
  const players = levels.map((level, index) => ({level, isWinner: index < levels.length / 2}));
  return computeLevelChanges(players).map(change => change.levelAfter);
}

it.each([
  ['equal players', [3.5, 3.5], [3.55, 3.45]],
  ['a favourite', [5, 3.5], [5.0091, 3.4909]],
  ['an underdog', [3.5, 5], [3.5909, 4.9091]],
])('moves both levels after a win by %s', (_name, levels, expectedLevels) => {
  expect(computeLevelsAfter(levels)).toEqual(expectedLevels);
});

it("gives each doubles player the change of the side's average", () => {
  expect(computeLevelsAfter([2, 5, 4, 6])).toEqual([2.0909, 5.0909, 3.9091, 5.9091]);
});

it.each([
  [7, [6.98, 6.98], [7, 6.93]],
  [1, [1.02, 1.02], [1.07, 1]],
])('clamps a level at %d', (_limit, levels, expectedLevels) => {
  expect(computeLevelsAfter(levels)).toEqual(expectedLevels);
});

it('returns a gap of exactly 0.25 where floating-point subtraction falls short', () => {
  const [change] = computeLevelChanges([
    {level: 3.85, isWinner: true},
    {level: 4.1, isWinner: false},
  ]);

  expect(change.levelGap).toBe(0.25);
});

it('gives a player who is 1.5 below the opponent 1 chance in 11', () => {
  expect(computeWinProbability(1.5)).toBeCloseTo(0.0909, 4);
});

describe('predictLevelChanges', () => {
  const ana = buildMatchPlayer(1, 'Ana', 'ana-id');
  const tom = buildMatchPlayer(2, 'Tom', 'tom-id');

  it('prefers the level before the match to the current level', () => {
    const [change] = predictLevelChanges([{...ana, level: 4.2, levelBefore: 3.5}, tom], 1);

    expect(change).toEqual({levelBefore: 3.5, levelAfter: 3.55, levelGap: 0});
  });

  it('returns null for a match with a guest', () => {
    expect(predictLevelChanges([ana, buildMatchPlayer(2, 'Duda')], 1)).toBeNull();
  });
});

import {computeShownDifference, formatLevelDifference, formatWinChance} from './numbers';

it.each([
  [3.824, 3.876, '+0.06'],
  [3.5, 3.45, '−0.05'],
  [3.5, 3.4991, '0.00'],
])('shows the change from %d to %d as %s', (levelBefore, levelAfter, expectedText) => {
  expect(formatLevelDifference(computeShownDifference({levelBefore, levelAfter}))).toBe(
    expectedText,
  );
});

it.each([
  [0, '50% chance to win'],
  [6, '1% chance to win'],
  [-6, '99% chance to win'],
])('shows levelGap %d as %s', (levelGap, expectedText) => {
  expect(formatWinChance(levelGap)).toBe(expectedText);
});

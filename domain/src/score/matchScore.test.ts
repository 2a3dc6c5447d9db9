import {parseSets} from '../testing/builders';
import {computeSetDifference, computeWinnerSide, validateScore} from './matchScore';

function buildScore(scoring, text, retiredSide = null) {
  return {scoring, sets: parseSets(text), retiredSide};
}

describe('a completed match', () => {
  it.each([
    ['bo3', '6-0 6-4', 1],
    ['bo3', '6-4 7-6(7-5)', 1],
    ['bo3', '7-5 6-7(7-9) 5-7', 2],
    ['bo3', '7-6(99-97) 6-1', 1],
    ['bo5', '6-4 4-6 6-4 4-6 6-7(0-7)', 2],
    ['pro8', '8-6', 1],
    ['pro8', '7-9', 2],
    ['pro8', '9-8(7-3)', 1],
    ['bo3_mtb', '6-4 4-6 1-0(10-8)', 1],
    ['bo3_mtb', '6-4 4-6 0-1(10-12)', 2],
  ])('%s %s is won by side %i', (scoring, text, expectedSide) => {
    expect(computeWinnerSide(buildScore(scoring, text))).toBe(expectedSide);
  });

  it.each([
    ['bo3', '6-5 6-0', 'set_unfinished', 'sets.0'],
    ['bo3', '6-0 7-4', 'invalid_set_games', 'sets.1'],
    ['bo3', '8-6 6-0', 'invalid_set_games', 'sets.0'],
    ['bo3', '7-6 6-0', 'tiebreak_points_missing', 'sets.0'],
    ['bo3', '7-6(9-5) 6-0', 'tiebreak_points_invalid', 'sets.0'],
    ['bo3', '7-6(7-6) 6-0', 'tiebreak_points_invalid', 'sets.0'],
    ['bo3', '7-6(100-98) 6-0', 'tiebreak_points_invalid', 'sets.0'],
    ['bo3', '7-6(5-7) 6-0', 'tiebreak_winner_mismatch', 'sets.0'],
    ['bo3', '6-4(7-5) 6-0', 'tiebreak_points_unexpected', 'sets.0'],
    ['bo3', '6-4 4-6 1-0(10-8)', 'tiebreak_points_unexpected', 'sets.2'],
    ['bo3', '6-4 6-4 6-4', 'extra_set', 'sets.2'],
    ['bo3', '6-4 4-6', 'match_unfinished', 'sets'],
    ['bo5', '6-4 6-4', 'match_unfinished', 'sets'],
    ['pro8', '8-7', 'set_unfinished', 'sets.0'],
    ['pro8', '10-8', 'invalid_set_games', 'sets.0'],
    ['bo3_mtb', '6-4 4-6 6-4', 'invalid_set_games', 'sets.2'],
    ['bo3_mtb', '6-4 4-6 2-0', 'invalid_set_games', 'sets.2'],
    ['bo3_mtb', '6-4 4-6 1-0(12-5)', 'tiebreak_points_invalid', 'sets.2'],
    ['bo3_mtb', '6-4 4-6 1-0(7-5)', 'tiebreak_points_invalid', 'sets.2'],
  ])('%s %s is rejected with %s on %s', (scoring, text, code, field) => {
    expect(validateScore(buildScore(scoring, text))).toMatchObject([{code, field}]);
  });
});

describe('a retirement', () => {
  it.each([
    ['bo3', '6-2 3-1'],
    ['bo3', '6-2'],
    ['bo3', '0-0'],
    ['bo3', '6-2 6-5'],
    ['bo3', '6-6(8-7)'],
    ['pro8', '8-7'],
    ['bo3_mtb', '6-4 4-6 0-0(9-3)'],
  ])('by the leader at %s %s gives the match to the other side', (scoring, text) => {
    expect(computeWinnerSide(buildScore(scoring, text, 1))).toBe(2);
  });

  it.each([
    ['6-2 6-1', 'retirement_after_match_end'],
    ['3-1 2-0', 'set_unfinished'],
    ['6-2 7-3', 'invalid_set_games'],
    ['6-6(7-2)', 'tiebreak_points_invalid'],
    ['', 'match_unfinished'],
  ])('at %j is rejected with %s', (text, code) => {
    expect(validateScore(buildScore('bo3', text, 1))).toMatchObject([{code}]);
  });

  it('counts the unfinished set for nobody', () => {
    expect(computeSetDifference(buildScore('bo3', '6-2 5-0', 1), 1)).toBe(1);
  });
});

import {parseSets} from '@dev/testing/matchFixtures';
import {buildScore, listVisibleSetIndexes} from './scoreDraft';
import {buildScoreMessages} from './scoreMessages';
import {createScoreDraft, reduceScore} from './scoreReducer';

function buildDraft(score, scoring = 'bo3', retiredSide = null) {
  return createScoreDraft({scoring, sets: parseSets(score), retiredSide}, 1);
}

it.each([
  ['bo3', '', 2],
  ['bo3', '6-4 6-3', 2],
  ['bo3', '6-4 3-6', 3],
  ['bo5', '', 3],
  ['bo5', '6-4 3-6', 4],
  ['pro8', '', 1],
])('shows only the sets that %s needs after "%s"', (scoring, score, expectedCount) => {
  expect(listVisibleSetIndexes(buildDraft(score, scoring))).toHaveLength(expectedCount);
});

it.each([
  ['6-5', "Set 1 can't end 6–5. Was it 7–5 or 7–6?"],
  ['7-6(5-7)', "Set 1 ended 7–6, so its tiebreak can't be 5–7."],
  ['7-6(9-5)', "The set 1 tiebreak can't end 9–5. It goes to 7, or on until someone leads by 2."],
])('says how to fix %s', (score, expectedMessage) => {
  expect(buildScoreMessages(buildDraft(score)).invalid).toEqual([expectedMessage]);
});

it.each([
  ['bo5', '6-4 3-6 6-2'],
  ['bo3_mtb', '6-4 3-6'],
  ['pro8', ''],
])('keeps the sets that still apply under %s', (scoring, expectedScore) => {
  const draft = reduceScore(buildDraft('6-4 3-6 6-2'), {type: 'scoringChanged', scoring});

  expect(buildScore(draft).sets).toEqual(parseSets(expectedScore));
});

it('stores a match tiebreak as a set of 0–1 with its points', () => {
  const action = {type: 'scorePicked', setIndex: 2, part: 'points', values: {1: 8, 2: 10}};

  const draft = reduceScore(buildDraft('6-4 3-6', 'bo3_mtb'), action);

  expect(buildScore(draft).sets).toEqual(parseSets('6-4 3-6 0-1(8-10)'));
});

it('leaves out set 3 once a correction decides the match in two', () => {
  const action = {type: 'scorePicked', setIndex: 1, part: 'games', values: {1: 6, 2: 3}};

  const draft = reduceScore(buildDraft('6-4 3-6 6-2'), action);

  expect(buildScore(draft).sets).toEqual(parseSets('6-4 6-3'));
});

it('accepts an unfinished last set after a retirement', () => {
  expect(buildScoreMessages(buildDraft('6-2 3-1', 'bo3', 1))).toMatchObject({
    invalid: [],
    missing: [],
  });
});

it("makes the user's side 2 of a stored score side 1 of the form", () => {
  const draft = createScoreDraft(
    {scoring: 'bo3', sets: parseSets('7-6(7-2) 1-0'), retiredSide: 1},
    2,
  );

  expect(buildScore(draft)).toEqual({
    scoring: 'bo3',
    sets: parseSets('6-7(2-7) 0-1'),
    retiredSide: 2,
  });
});

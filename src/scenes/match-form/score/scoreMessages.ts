import {
  getSetKind,
  listWinningGames,
  TARGET_TIEBREAK_POINTS,
  validateScore,
  type Score,
  type ScoreViolation,
  type SetKind,
  type SetScore,
} from '@tramline/domain';
import {translate, translateError} from '@/i18n';
import {buildScore, findMissingSetIndex, type ScoreDraft} from './scoreDraft';

export interface ScoreMessages {
  /** About values that are wrong; shown while the user types. */
  invalid: string[];
  /** About values that are absent; shown after the user taps Save. */
  missing: string[];
  invalidSetIndexes: number[];
}

/** Returns the two closest final scores, preferring those that the set could have gone on to. */
function suggestGames({side1Games, side2Games}: SetScore, kind: SetKind): string[] {
  const candidates = listWinningGames(kind).flatMap(([high, low]) => [
    {first: high, second: low},
    {first: low, second: high},
  ]);
  return candidates
    .map(({first, second}) => ({
      label: `${first}–${second}`,
      isContinuation: first >= side1Games && second >= side2Games,
      distance: Math.abs(first - side1Games) + Math.abs(second - side2Games),
      keepsLeader: (first - second) * (side1Games - side2Games) >= 0,
    }))
    .filter(candidate => candidate.keepsLeader)
    .sort((a, b) => Number(b.isContinuation) - Number(a.isContinuation) || a.distance - b.distance)
    .slice(0, 2)
    .map(candidate => candidate.label);
}

function describeViolation(score: Score, {code, setIndex}: ScoreViolation): string {
  if (setIndex === null) {
    return translateError({code});
  }
  const set = score.sets[setIndex]!;
  const kind = getSetKind(score.scoring, setIndex);
  const values = {
    set: setIndex + 1,
    games: `${set.side1Games}–${set.side2Games}`,
    points: `${set.side1TiebreakPoints ?? 0}–${set.side2TiebreakPoints ?? 0}`,
    target: TARGET_TIEBREAK_POINTS[kind],
  };
  switch (code) {
    case 'set_unfinished':
    case 'invalid_set_games': {
      const [first, second] = suggestGames(set, kind);
      return translate('matchForm.gamesInvalid', {...values, first, second});
    }
    case 'tiebreak_points_missing':
      return translate('matchForm.pointsMissing', values);
    case 'tiebreak_points_invalid':
      return translate('matchForm.pointsInvalid', values);
    case 'tiebreak_winner_mismatch':
      return translate('matchForm.pointsMismatch', values);
    default:
      return translateError({code});
  }
}

/** Both message lists are empty exactly when the score can be saved. */
export function buildScoreMessages(draft: ScoreDraft): ScoreMessages {
  const score = buildScore(draft);
  const missingSetIndex = findMissingSetIndex(draft);
  // The form names the missing set instead of reporting that the match is unfinished.
  const violations = validateScore(score).filter(({code}) => code !== 'match_unfinished');
  const missingPoints = violations.filter(({code}) => code === 'tiebreak_points_missing');
  const invalidValues = violations.filter(violation => !missingPoints.includes(violation));

  const missing = missingPoints.map(violation => describeViolation(score, violation));
  if (missingSetIndex !== undefined) {
    missing.push(translate('matchForm.setMissing', {set: missingSetIndex + 1}));
  }
  return {
    invalid: invalidValues.map(violation => describeViolation(score, violation)),
    missing,
    invalidSetIndexes: invalidValues.flatMap(({setIndex}) => setIndex ?? []),
  };
}

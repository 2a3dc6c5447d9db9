import type {RuleViolation} from '../common/errors';
import {evaluateSet, getOppositeSide, getSetKind} from './setScore';
import {SIDES, type Score, type ScoreErrorCode, type Scoring, type Side} from './types';

export const SETS_TO_WIN: Record<Scoring, number> = {bo3: 2, bo3_mtb: 2, bo5: 3, pro8: 1};

export interface ScoreViolation extends RuleViolation<ScoreErrorCode> {
  /** Null when the violation concerns the match as a whole. */
  setIndex: number | null;
}

export function getMaxSetCount(scoring: Scoring): number {
  return SETS_TO_WIN[scoring] * 2 - 1;
}

/** Returns each set's winner, or null for a set that is unfinished or invalid. */
export function computeSetWinners({scoring, sets}: Score): (Side | null)[] {
  return sets.map((set, setIndex) => {
    const outcome = evaluateSet(set, getSetKind(scoring, setIndex));
    return outcome.state === 'complete' ? outcome.winnerSide : null;
  });
}

function countSetsWon(score: Score, side: Side): number {
  return computeSetWinners(score).filter(winnerSide => winnerSide === side).length;
}

export function computeSetDifference(score: Score, side: Side): number {
  return countSetsWon(score, side) - countSetsWon(score, getOppositeSide(side));
}

function findSideWithSetMajority(score: Score): Side | null {
  return SIDES.find(side => countSetsWon(score, side) >= SETS_TO_WIN[score.scoring]) ?? null;
}

function findSetErrorCode(score: Score, setIndex: number): ScoreErrorCode | null {
  if (findSideWithSetMajority({...score, sets: score.sets.slice(0, setIndex)})) {
    return 'extra_set';
  }
  const outcome = evaluateSet(score.sets[setIndex]!, getSetKind(score.scoring, setIndex));
  if (outcome.state === 'invalid') {
    return outcome.code;
  }
  const endsInRetirement = score.retiredSide !== null && setIndex === score.sets.length - 1;
  return outcome.state === 'unfinished' && !endsInRetirement ? 'set_unfinished' : null;
}

/** Returns every violation in set order; an empty list means that the score is valid. */
export function validateScore(score: Score): ScoreViolation[] {
  const setViolations = score.sets.flatMap((set, setIndex) => {
    const code = findSetErrorCode(score, setIndex);
    if (!code) {
      return [];
    }
    const field = `sets.${setIndex}`;
    const message = `${field} ${JSON.stringify(set)} is invalid for scoring ${score.scoring}: ${code}`;
    return {code, field, message, setIndex};
  });
  if (setViolations.length > 0) {
    return setViolations;
  }

  const isDecided = findSideWithSetMajority(score) !== null;
  if (isDecided && score.retiredSide !== null) {
    const message = `retiredSide ${score.retiredSide} is set, but sets already decide the match`;
    return [{code: 'retirement_after_match_end', field: 'retiredSide', message, setIndex: null}];
  }
  if (score.sets.length === 0 || (!isDecided && score.retiredSide === null)) {
    const message = `sets gives no side the ${SETS_TO_WIN[score.scoring]} that scoring ${score.scoring} requires`;
    return [{code: 'match_unfinished', field: 'sets', message, setIndex: null}];
  }
  return [];
}

/** Returns null while the score is invalid or undecided. */
export function computeWinnerSide(score: Score): Side | null {
  if (validateScore(score).length > 0) {
    return null;
  }
  return score.retiredSide ? getOppositeSide(score.retiredSide) : findSideWithSetMajority(score);
}

import {computeSetWinners, getMaxSetCount, type Score, type Side} from '../score';

/** A tiebreak that a retirement interrupted counts for nobody. */
export function countTiebreaksWon(score: Score, side: Side): number {
  const setWinners = computeSetWinners(score);
  return score.sets.filter(
    (set, setIndex) => set.side1TiebreakPoints !== null && setWinners[setIndex] === side,
  ).length;
}

/** Whether the last possible set was finished. A pro set is the whole match, not a deciding set. */
export function hasDecidingSet(score: Score): boolean {
  const finishedSetCount = computeSetWinners(score).filter(side => side !== null).length;
  return score.scoring !== 'pro8' && finishedSetCount === getMaxSetCount(score.scoring);
}

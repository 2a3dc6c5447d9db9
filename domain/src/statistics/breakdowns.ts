import type {Player} from '../common/types';
import type {RatedResult} from '../levels';
import {getPlayerKey, type MatchFormat} from '../matches';
import {buildWinLoss, computeWinLoss, countResults} from './results';
import type {Breakdowns, HeadToHead, MatchOutcome, OpponentBand, WinLoss} from './types';

export const OPPONENT_BAND_GAP = 0.25;

export function getOpponentBand(levelGap: number): OpponentBand {
  if (Math.abs(levelGap) < OPPONENT_BAND_GAP) {
    return 'similar';
  }
  return levelGap > 0 ? 'stronger' : 'weaker';
}

export function computeBandBreakdown(results: RatedResult[]): Breakdowns['opponentBands'] {
  const computeBand = (band: OpponentBand): WinLoss =>
    computeWinLoss(results.filter(result => getOpponentBand(result.levelGap) === band));
  return {
    stronger: computeBand('stronger'),
    similar: computeBand('similar'),
    weaker: computeBand('weaker'),
  };
}

export function computeFormatBreakdown(outcomes: MatchOutcome[]): Breakdowns['formats'] {
  const computeFormat = (format: MatchFormat): WinLoss =>
    computeWinLoss(outcomes.filter(outcome => outcome.format === format));
  return {singles: computeFormat('singles'), doubles: computeFormat('doubles')};
}

export function computeTiebreakWinLoss(outcomes: MatchOutcome[]): WinLoss {
  return buildWinLoss(
    outcomes.reduce((sum, outcome) => sum + outcome.tiebreakWins, 0),
    outcomes.reduce((sum, outcome) => sum + outcome.tiebreakLosses, 0),
  );
}

export function computeDecidingSetWinLoss(outcomes: MatchOutcome[]): WinLoss {
  return computeWinLoss(outcomes.filter(outcome => outcome.hasDecidingSet));
}

/** A doubles match is listed under both opponents' keys. */
export function groupOutcomesByOpponent(outcomes: MatchOutcome[]): Map<string, MatchOutcome[]> {
  const outcomesByOpponent = new Map<string, MatchOutcome[]>();
  for (const outcome of outcomes) {
    for (const opponentKey of outcome.opponentKeys) {
      const opponentOutcomes = outcomesByOpponent.get(opponentKey) ?? [];
      opponentOutcomes.push(outcome);
      outcomesByOpponent.set(opponentKey, opponentOutcomes);
    }
  }
  return outcomesByOpponent;
}

/** Returns the most played opponent first; those played equally often are in name order. */
export function listHeadToHeads(
  opponents: Player[],
  outcomesByOpponent: Map<string, MatchOutcome[]>,
): HeadToHead[] {
  return opponents
    .map(opponent => ({
      opponent,
      ...computeWinLoss(outcomesByOpponent.get(getPlayerKey(opponent)) ?? []),
    }))
    .sort(
      (first, second) =>
        countResults(second) - countResults(first) ||
        first.opponent.displayName.localeCompare(second.opponent.displayName),
    );
}

import type {MatchResult} from '../matches';
import type {MatchOutcome, Streak, Totals, WinLoss} from './types';

const RECENT_RESULT_COUNT = 5;

type Outcome = Pick<MatchOutcome, 'isWinner'>;

export function buildWinLoss(wins: number, losses: number): WinLoss {
  const resultCount = wins + losses;
  // Dividing last keeps a half exact, so that it rounds up: 23 / 40 × 100 is 57.49999999999999.
  const winRate = resultCount === 0 ? null : Math.round((wins * 100) / resultCount);
  return {wins, losses, winRate};
}

export function countResults({wins, losses}: WinLoss): number {
  return wins + losses;
}

export function computeWinLoss(outcomes: Outcome[]): WinLoss {
  const wins = outcomes.filter(outcome => outcome.isWinner).length;
  return buildWinLoss(wins, outcomes.length - wins);
}

function computeStreak(outcomes: Outcome[]): Streak | null {
  const lastOutcome = outcomes.at(-1);
  if (!lastOutcome) {
    return null;
  }
  const startIndex = outcomes.map(({isWinner}) => isWinner).lastIndexOf(!lastOutcome.isWinner) + 1;
  return `${lastOutcome.isWinner ? 'W' : 'L'}${outcomes.length - startIndex}`;
}

export function parseStreak(streak: Streak): {result: MatchResult; matchCount: number} {
  return {result: streak.startsWith('W') ? 'win' : 'loss', matchCount: Number(streak.slice(1))};
}

/** `outcomes` are in match order. */
export function computeTotals(outcomes: Outcome[]): Totals {
  return {...computeWinLoss(outcomes), streak: computeStreak(outcomes)};
}

/** `outcomes` are in match order. */
export function listRecentResults(outcomes: Outcome[]): MatchResult[] {
  return outcomes.slice(-RECENT_RESULT_COUNT).map(({isWinner}) => (isWinner ? 'win' : 'loss'));
}

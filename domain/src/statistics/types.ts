import type {Hand} from '../accounts';
import type {Player, RegisteredPlayer} from '../common/types';
import type {LevelPoint} from '../levels';
import type {Match, MatchFormat, MatchResult} from '../matches';
import type {CurrentDivision} from '../seasons';

export const OPPONENT_BANDS = ['stronger', 'similar', 'weaker'] as const;
export const LEVEL_TREND_DAYS = 30;

export type OpponentBand = (typeof OPPONENT_BANDS)[number];
export type Streak = `${'W' | 'L'}${number}`;

/** A confirmed match as one of its players played it. */
export interface MatchOutcome {
  matchId: string;
  format: MatchFormat;
  isWinner: boolean;
  tiebreakWins: number;
  tiebreakLosses: number;
  hasDecidingSet: boolean;
  /** Keys from `getPlayerKey`. */
  opponentKeys: string[];
}

export interface WinLoss {
  wins: number;
  losses: number;
  /** A whole percentage; null without results. */
  winRate: number | null;
}

export interface Totals extends WinLoss {
  streak: Streak | null;
}

/** Home's figures. Their size does not grow with the number of matches. */
export interface StatisticsSummary extends Totals {
  level: number;
  /** The level `LEVEL_TREND_DAYS` ago; null if no match has changed it since. */
  trendStartLevel: number | null;
  /** Oldest first. */
  recentResults: MatchResult[];
}

export interface HeadToHead extends WinLoss {
  opponent: Player;
}

export interface Breakdowns {
  formats: Record<MatchFormat, WinLoss>;
  opponentBands: Record<OpponentBand, WinLoss>;
  tiebreaks: WinLoss;
  decidingSets: WinLoss;
  /** Most played first. */
  headToHeads: HeadToHead[];
}

export type AreaToImprove =
  | (WinLoss & {category: MatchFormat | OpponentBand | 'tiebreaks' | 'decidingSets'})
  | (HeadToHead & {category: 'headToHead'});

export interface Statistics extends Totals, Breakdowns {
  level: number;
  levelHistory: LevelPoint[];
  areaToImprove: AreaToImprove | null;
}

export interface PlayerDetail extends RegisteredPlayer, Totals {
  level: number;
  hand: Hand;
  levelHistory: LevelPoint[];
  /** Only those that the caller may read, newest first. */
  recentMatches: Match[];
  /** This player's results against the caller. */
  headToHead: WinLoss;
  currentDivision: CurrentDivision | null;
}

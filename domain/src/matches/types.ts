import type {Page, Player} from '../common/types';
import type {ScoreErrorCode, Side} from '../score';
import type {MatchInput} from './schemas';

export type MatchStatus = 'pending' | 'confirmed' | 'disputed';

export type MatchErrorCode =
  | ScoreErrorCode
  | 'player_count_invalid'
  | 'player_repeated'
  | 'author_not_playing'
  | 'played_on_in_future'
  | 'not_group_member'
  | 'player_not_member'
  | 'possible_duplicate'
  | 'match_id_taken'
  | 'match_deleted'
  | 'match_disputed'
  | 'dispute_closed'
  | 'stale_version';

/** A registered player who was deleted, or has left the match's group, has no photo and no level. */
export interface MatchPlayer extends Player {
  side: Side;
  /** The level that the player brought to the match; null in a match with a guest. */
  levelBefore?: number | null;
  /** Null until the match has changed levels. */
  levelAfter?: number | null;
  /** As in `LevelChange`; null until the match has changed levels. */
  levelGap?: number | null;
}

export interface Match extends Omit<MatchInput, 'players'> {
  id: string;
  version: number;
  /** Increases with each match that the server receives; orders the matches of one date. */
  arrivalOrder: number;
  createdBy: string;
  groupName: string | null;
  status: MatchStatus;
  /** When a pending match auto-confirms, or one confirmed on entry can no longer be disputed. */
  reviewEndsAt: string | null;
  disputeReason: string | null;
  wasEverDisputed: boolean;
  winnerSide: Side;
  players: MatchPlayer[];
}

/** A match as the app shows it. `syncStatus` is absent when the server has this version. */
export interface DisplayedMatch extends Match {
  syncStatus?: 'waiting' | 'rejected';
}

export interface MatchPage extends Page<Match> {
  /** Null after the first page. */
  totalCount: number | null;
}

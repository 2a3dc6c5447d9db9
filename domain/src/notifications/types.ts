import type {Player} from '../common/types';
import type {MemberAccess} from '../groups';
import type {NotificationCategory} from './schemas';

interface SeasonSubject {
  seasonId: string;
  seasonName: string;
}

interface ReservationSubject {
  reservationId: string;
  courtName: string;
  /** With the group's UTC offset. */
  startsAt: string;
}

/**
 * What happened, as its recipient sees it: a score has their side first. An event holds no player's
 * name, so that deleting an account leaves the name nowhere.
 */
export type NotificationEvent =
  | {type: 'match_entered' | 'match_confirmed' | 'match_disputed'; matchId: string; score: string}
  | {type: 'match_edited'; matchId: string; score: string; previousScore: string}
  | {type: 'match_deleted' | 'match_player_removed'; previousScore: string}
  | {type: 'entry_requested' | 'entry_approved' | 'entry_rejected' | 'member_removed'}
  | ({type: 'access_changed'} & MemberAccess)
  | ({type: 'season_started'; divisionRank: number} & SeasonSubject)
  | ({type: 'season_closed'; movement: 'up' | 'down' | 'stay' | null} & SeasonSubject)
  | ({type: 'walkover_won' | 'walkover_lost' | 'fixture_reopened'} & SeasonSubject)
  | ({type: 'fixture_result_disputed' | 'fixture_result_deleted'} & SeasonSubject)
  | ({type: 'reservation_player_added' | 'reservation_cancelled'} & ReservationSubject);

export const CATEGORY_BY_EVENT_TYPE: Record<NotificationEvent['type'], NotificationCategory> = {
  match_entered: 'matches',
  match_confirmed: 'matches',
  match_disputed: 'matches',
  match_edited: 'matches',
  match_deleted: 'matches',
  match_player_removed: 'matches',
  entry_requested: 'groups',
  entry_approved: 'groups',
  entry_rejected: 'groups',
  member_removed: 'groups',
  access_changed: 'groups',
  season_started: 'barrage',
  season_closed: 'barrage',
  walkover_won: 'barrage',
  walkover_lost: 'barrage',
  fixture_reopened: 'barrage',
  fixture_result_disputed: 'barrage',
  fixture_result_deleted: 'barrage',
  reservation_player_added: 'reservations',
  reservation_cancelled: 'reservations',
};

export interface Notification {
  id: number;
  event: NotificationEvent;
  /** Null when the server acted by itself. */
  actor: Omit<Player, 'level'> | null;
  groupId: string | null;
  groupName: string | null;
  createdAt: string;
  isUnread: boolean;
}

/** A push names its notification only, so that a push vendor sees no personal data. */
export interface PushMessage {
  notificationId: number;
  category: NotificationCategory;
}

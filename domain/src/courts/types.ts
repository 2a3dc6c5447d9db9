import type {List, RegisteredPlayer} from '../common/types';
import type {CourtInput, Surface} from './schemas';

export type CourtErrorCode =
  | 'court_hours_invalid'
  | 'court_limit_reached'
  | 'court_inactive'
  | 'reservation_overlap'
  | 'reservation_id_taken'
  | 'reservation_in_past'
  | 'reservation_too_far_ahead'
  | 'reservation_outside_window'
  | 'reservation_outside_hours'
  | 'reservation_misaligned'
  | 'reservation_too_long'
  | 'reservation_quota_reached'
  | 'reservation_player_not_member'
  | 'reservation_fixture_not_open'
  | 'cancellation_cutoff_passed'
  | 'block_period_invalid'
  | 'block_in_past'
  | 'block_too_long'
  | 'block_overlap'
  | 'block_conflict_limit_exceeded'
  | 'block_conflicts_changed';

export type CancellationCause =
  'booker' | 'manager' | 'block' | 'court_deactivated' | 'membership_ended';

/** Half-open: it includes `startsAt` and excludes `endsAt`. */
export interface Period {
  startsAt: Date;
  endsAt: Date;
}

export interface Court extends CourtInput {
  id: string;
  groupId: string;
  active: boolean;
}

// Each instant below is a string with the UTC offset that the group has at that instant.

export interface CourtList extends List<Court> {
  /** The time of the response, from which the app takes the group's current offset. */
  groupNow: string;
}

/** A booking, or a block if it has a `blockReason`. */
export interface SlotReservation {
  id: string;
  startsAt: string;
  endsAt: string;
  /** A player who has left the group has no photo and no level. */
  bookedBy: RegisteredPlayer;
  /** The linked players, without the booker. */
  players: RegisteredPlayer[];
  fixtureId: string | null;
  blockReason: string | null;
}

export interface Reservation extends SlotReservation {
  courtId: string;
  courtName: string;
  surface: Surface;
  groupId: string;
  groupName: string;
  /** The time of the response, from which the app takes the group's current offset. */
  groupNow: string;
  status: 'active' | 'cancelled';
  cancellationCause: CancellationCause | null;
  cancellableUntil: string;
}

export interface Slot {
  startsAt: string;
  endsAt: string;
  /** The cancellation deadline of a booking that starts with this slot. */
  cancellableUntil: string;
  reservation: SlotReservation | null;
}

import type {Player, RegisteredPlayer} from '../common/types';

export const PERMISSIONS = ['manage_members', 'manage_courts', 'manage_barrage'] as const;
export const ROLES = ['member', 'admin'] as const;
export const VISIBILITIES = ['public', 'private'] as const;

export type Permission = (typeof PERMISSIONS)[number];
export type Role = (typeof ROLES)[number];
export type Visibility = (typeof VISIBILITIES)[number];
export type MembershipStatus = 'pending' | 'active' | 'rejected' | 'removed';

export interface MemberAccess {
  role: Role;
  permissions: Permission[];
}

export interface BookingRules {
  maxBookingMinutes: number;
  maxActiveBookings: number;
  cancelCutoffHours: number;
  maxAdvanceDays: number | null;
}

export interface GroupSettings extends BookingRules {
  name: string;
  city: string;
  timeZone: string;
  visibility: Visibility;
  requireConfirmation: boolean;
}

/** A group with the caller's membership in it. */
export interface Group extends GroupSettings, MemberAccess {
  id: string;
  memberCount: number;
  adminCount: number;
  membershipStatus: MembershipStatus;
  /** The entry requests that the caller can decide. */
  requestCount: number;
}

/** A group as a non-member sees it, in a search or behind an invite code. */
export type GroupSummary = Pick<Group, 'id' | 'name' | 'city' | 'memberCount'>;

export interface EntryRequest extends RegisteredPlayer {
  requestedAt: string;
}

export interface Member extends RegisteredPlayer, MemberAccess {
  joinedAt: string;
}

/** Someone whom the caller can add to a match: a member of a shared group, or an earlier guest. */
export interface SelectablePlayer extends Player {
  /** The groups in which both are active members; empty for a guest. */
  groupIds: string[];
  /** Matches played with or against the caller. */
  matchCount: number;
}

export type GroupErrorCode =
  | 'last_admin'
  | 'group_full'
  | 'group_limit_reached'
  | 'request_not_pending'
  | 'invite_code_unknown';

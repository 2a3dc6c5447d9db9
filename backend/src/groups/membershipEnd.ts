import type {MembershipKey} from './queries';

/** A member leaves, is removed, or deletes their account. */
export interface MembershipEnd extends MembershipKey {
  actorId: string;
  now: Date;
}

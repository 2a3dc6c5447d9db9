import type {Queryable} from '../database/database';
import {acquireLock} from '../database/locks';

/** Every change to a group's settings or memberships takes this lock before it checks access. */
export function lockGroup(transaction: Queryable, groupId: string): Promise<void> {
  return acquireLock(transaction, `group:${groupId}`);
}

/** Serializes a profile's new memberships with its account's deletion. It precedes `lockGroup`. */
export function lockProfileMemberships(transaction: Queryable, profileId: string): Promise<void> {
  return acquireLock(transaction, `memberships:${profileId}`);
}

import type {Court} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {acquireLock} from '../database/locks';
import {requirePermission} from '../groups/accessService';
import type {GroupAccess} from '../groups/queries';
import {createNotFoundError} from '../http/errors';
import {findCourtById} from './queries';

export interface CourtCaller {
  courtId: string;
  profileId: string;
}

/**
 * Serializes every change to a group's courts and reservations. Concurrent inserts would deadlock
 * on the exclusion constraint (SQLSTATE 40P01), and the quota and the end of a membership span all
 * of the group's courts, so a lock on one court row is not enough.
 */
export function lockAgenda(transaction: Queryable, groupId: string): Promise<void> {
  return acquireLock(transaction, `agenda:${groupId}`);
}

export async function requireCourt(database: Queryable, courtId: string): Promise<Court> {
  const court = await findCourtById(database, courtId);
  if (!court) {
    throw createNotFoundError('court', courtId);
  }
  return court;
}

/** Locks the agenda of the court's group, and returns the court as it is once the lock is held. */
export async function lockCourt(transaction: Queryable, courtId: string): Promise<Court> {
  const {groupId} = await requireCourt(transaction, courtId);
  await lockAgenda(transaction, groupId);
  return requireCourt(transaction, courtId);
}

export function requireCourtManager(
  database: Queryable,
  {groupId}: Court,
  profileId: string,
): Promise<GroupAccess> {
  return requirePermission(database, {groupId, profileId}, 'manage_courts');
}

import type {Profile, ProfilePatch} from '@tramline/domain';
import type {Context} from '../context';
import type {Queryable} from '../database/database';
import {createNotFoundError, createViolationError} from '../http/errors';
import {acquireLevelLock} from '../levels/service';
import {findProfileById, updateProfile, updateStartingLevel} from './queries';

async function requireProfile(database: Queryable, profileId: string): Promise<Profile> {
  const profile = await findProfileById(database, profileId);
  if (!profile) {
    throw createNotFoundError('profile', profileId);
  }
  return profile;
}

export function getProfile({database}: Context, profileId: string): Promise<Profile> {
  return requireProfile(database, profileId);
}

async function changeStartingLevel(
  transaction: Queryable,
  profileId: string,
  startingLevel: number,
): Promise<void> {
  // A match that is being confirmed has either locked the old value by now, or will read the new one.
  await acquireLevelLock(transaction);
  const profile = await requireProfile(transaction, profileId);
  if (profile.isStartingLevelLocked) {
    const message = `startingLevel ${startingLevel} cannot replace ${profile.startingLevel} after a rated match`;
    throw createViolationError([{code: 'starting_level_locked', field: 'startingLevel', message}]);
  }
  await updateStartingLevel(transaction, profileId, startingLevel);
}

export function editProfile(
  {database}: Context,
  profileId: string,
  {startingLevel, ...patch}: ProfilePatch,
): Promise<Profile> {
  return database.runTransaction(async transaction => {
    const profile = await requireProfile(transaction, profileId);
    if (startingLevel !== undefined && startingLevel !== profile.startingLevel) {
      await changeStartingLevel(transaction, profileId, startingLevel);
    }
    await updateProfile(transaction, profileId, patch);
    return requireProfile(transaction, profileId);
  });
}

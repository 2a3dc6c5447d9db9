import type {Profile, ProfilePatch} from '@tramline/domain';
import type {Context} from '../context';
import {createNotFoundError} from '../http/errors';
import {findProfileById, updateProfile} from './queries';

export async function getProfile({database}: Context, profileId: string): Promise<Profile> {
  const profile = await findProfileById(database, profileId);
  if (!profile) {
    throw createNotFoundError('profile', profileId);
  }
  return profile;
}

export async function editProfile(
  context: Context,
  profileId: string,
  patch: ProfilePatch,
): Promise<Profile> {
  await updateProfile(context.database, profileId, patch);
  return getProfile(context, profileId);
}

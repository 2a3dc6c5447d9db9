import {verifyCredentials} from '../auth/service';
import type {Context} from '../context';
import {endAllMemberships} from '../groups/leavingService';
import {createViolationError} from '../http/errors';
import {deletePhoto} from '../photos/queries';
import {getProfile} from '../profiles/service';
import {anonymizeProfile, clearDisputeReasons, deleteAccount} from './queries';

export async function eraseAccount(
  context: Context,
  profileId: string,
  password: string,
): Promise<void> {
  const {email} = await getProfile(context, profileId);
  if (!(await verifyCredentials(context, {email, password}))) {
    const message = 'password does not match the account';
    throw createViolationError([{code: 'wrong_password', field: 'password', message}]);
  }

  const now = context.clock.getNow();
  await context.database.runTransaction(async transaction => {
    // Other writers lock in the same order: groups and seasons, matches, accounts, profiles.
    await endAllMemberships(transaction, profileId, now);
    await clearDisputeReasons(transaction, profileId);
    await deleteAccount(transaction, profileId);
    await anonymizeProfile(transaction, profileId, now);
    await deletePhoto(transaction, profileId);
  });
}

import type {Credentials, Session} from '@tramline/domain';
import type {Context} from '../context';
import {isConstraintViolation} from '../database/errors';
import {HttpError} from '../http/errors';
import {insertProfile} from '../profiles/queries';
import {clearAttempts, recordAttempt, type AttemptPolicy} from './attemptService';
import {findAccountByEmail, insertAccount, lockUnchangedAccount, type Account} from './queries';
import {hashPassword, verifyPassword} from './secrets';
import {startSession} from './sessionService';

export const SIGN_IN_POLICY: AttemptPolicy = {
  kind: 'sign_in',
  errorCode: 'rate_limited',
  limits: [{maxCount: 10, windowMinutes: 15}],
};

export async function signUp(
  {database, clock}: Context,
  {email, password}: Credentials,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  try {
    return await database.runTransaction(async transaction => {
      const profileId = await insertProfile(transaction, clock.getNow());
      await insertAccount(transaction, {profileId, email, passwordHash});
      return startSession(transaction, profileId, clock.getNow());
    });
  } catch (error) {
    if (isConstraintViolation(error, 'accounts_email_unique')) {
      throw new HttpError(409, 'email_taken', 'email already has an account');
    }
    throw error;
  }
}

/** Returns undefined for wrong credentials, which count toward the address's limit. */
export async function verifyCredentials(
  context: Context,
  {email, password}: Credentials,
): Promise<Account | undefined> {
  // The attempt is recorded before the password is checked, so that parallel guesses count too.
  await recordAttempt(context, SIGN_IN_POLICY, email);
  const account = await findAccountByEmail(context.database, email);
  if (!account || !(await verifyPassword(account.passwordHash, password))) {
    return undefined;
  }
  await clearAttempts(context.database, SIGN_IN_POLICY, email);
  return account;
}

export async function signIn(context: Context, credentials: Credentials): Promise<Session> {
  const account = await verifyCredentials(context, credentials);
  return context.database.runTransaction(async transaction => {
    // Without the lock, a session could start after a parallel reset or deletion has ended them all.
    if (!account || !(await lockUnchangedAccount(transaction, account))) {
      throw new HttpError(401, 'invalid_credentials', 'email and password match no account');
    }
    return startSession(transaction, account.profileId, context.clock.getNow());
  });
}

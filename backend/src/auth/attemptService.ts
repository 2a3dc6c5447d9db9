import type {ErrorCode} from '@tramline/domain';
import moment from 'moment';
import type {Context} from '../context';
import type {Queryable} from '../database/database';
import {acquireLock} from '../database/locks';
import {HttpError} from '../http/errors';
import {
  countAttemptsSince,
  deleteAttempts,
  deleteAttemptsBefore,
  insertAttempt,
} from './attemptQueries';
import {computeSha256} from './secrets';

const MAX_WINDOW_HOURS = 24;

export interface AttemptPolicy {
  kind: string;
  errorCode: ErrorCode;
  limits: {maxCount: number; windowMinutes: number}[];
}

/** Counts one attempt for `email`, or throws 429 when a limit of `policy` is used up. */
export async function recordAttempt(
  {database, clock}: Context,
  policy: AttemptPolicy,
  email: string,
): Promise<void> {
  const key = {kind: policy.kind, emailHash: computeSha256(email)};
  const now = clock.getNow();
  await database.runTransaction(async transaction => {
    await acquireLock(transaction, `attempts:${key.emailHash.toString('hex')}`);
    for (const {maxCount, windowMinutes} of policy.limits) {
      const windowStart = moment(now).subtract(windowMinutes, 'minutes').toDate();
      if ((await countAttemptsSince(transaction, key, windowStart)) >= maxCount) {
        const message = `${policy.kind} attempts exceed ${maxCount} in ${windowMinutes} minutes`;
        throw new HttpError(429, policy.errorCode, message);
      }
    }
    await insertAttempt(transaction, key, now);
  });
}

export async function clearAttempts(
  database: Queryable,
  policy: AttemptPolicy,
  email: string,
): Promise<void> {
  await deleteAttempts(database, {kind: policy.kind, emailHash: computeSha256(email)});
}

export async function purgeExpiredAttempts({database, clock}: Context): Promise<void> {
  await deleteAttemptsBefore(
    database,
    moment(clock.getNow()).subtract(MAX_WINDOW_HOURS, 'hours').toDate(),
  );
}

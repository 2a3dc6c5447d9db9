import {
  computeResetCodeExpiry,
  EXPIRED_CODE_VIOLATION,
  validateResetAttempt,
  type PasswordReset,
  type ResetCodeRequest,
} from '@tramline/domain';
import type {Context} from '../context';
import {assertNoViolations, createViolationError} from '../http/errors';
import {buildResetCodeMail} from '../mail/resetCodeMail';
import {clearAttempts, recordAttempt, type AttemptPolicy} from './attemptService';
import {generateResetCode} from './generateResetCode';
import {findAccountByEmail, updatePasswordHash} from './queries';
import {
  deleteExpiredResetCodes,
  deleteResetCode,
  incrementResetAttempts,
  upsertResetCode,
} from './resetCodeQueries';
import {computeSha256, hashPassword, verifyPassword} from './secrets';
import {SIGN_IN_POLICY} from './service';
import {deleteAllSessions} from './sessionQueries';

const RESET_CODE_POLICY: AttemptPolicy = {
  kind: 'reset_code',
  errorCode: 'too_many_reset_codes',
  limits: [
    {maxCount: 3, windowMinutes: 60},
    {maxCount: 10, windowMinutes: 24 * 60},
  ],
};

/** Does the same work for any address, so that neither status nor duration reveals an account. */
export async function sendResetCode(
  context: Context,
  {email, language}: ResetCodeRequest,
): Promise<void> {
  const {database, clock, mailer, logger} = context;
  await recordAttempt(context, RESET_CODE_POLICY, email);

  const code = generateResetCode();
  // A fast hash of six digits could be reversed at once.
  const codeHash = await hashPassword(code);
  const expiresAt = computeResetCodeExpiry(clock.getNow());
  await upsertResetCode(database, {emailHash: computeSha256(email), codeHash}, expiresAt);

  if (await findAccountByEmail(database, email)) {
    // Not awaited, so that SMTP cannot affect the response. An error's message can hold the address.
    mailer
      .sendMail(buildResetCodeMail(email, code, language ?? 'en'))
      .catch((error: NodeJS.ErrnoException) =>
        logger.error(`reset mail failed with ${error.code}`),
      );
  }
}

export async function resetPassword(
  {database, clock}: Context,
  {email, code, password}: PasswordReset,
): Promise<void> {
  const resetCode = await incrementResetAttempts(database, computeSha256(email), clock.getNow());
  if (!resetCode) {
    throw createViolationError([EXPIRED_CODE_VIOLATION]);
  }
  const isCorrect = await verifyPassword(resetCode.codeHash, code);
  assertNoViolations(validateResetAttempt(resetCode.attemptCount, isCorrect));

  const passwordHash = await hashPassword(password);
  await database.runTransaction(async transaction => {
    const profileId = await updatePasswordHash(transaction, email, passwordHash);
    if (!profileId || !(await deleteResetCode(transaction, resetCode))) {
      throw createViolationError([EXPIRED_CODE_VIOLATION]);
    }
    await deleteAllSessions(transaction, profileId);
    await clearAttempts(transaction, SIGN_IN_POLICY, email);
  });
}

export async function purgeExpiredResetCodes({database, clock}: Context): Promise<void> {
  await deleteExpiredResetCodes(database, clock.getNow());
}

import type {Queryable} from '../database/database';

interface ResetCode {
  emailHash: Buffer;
  codeHash: string;
}

interface AttemptedResetCode extends ResetCode {
  attemptCount: number;
}

export async function upsertResetCode(
  database: Queryable,
  {emailHash, codeHash}: ResetCode,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO reset_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [emailHash, codeHash, expiresAt],
  );
}

/** Counts and reads in one statement, so that parallel attempts each get their own count. */
export async function incrementResetAttempts(
  database: Queryable,
  emailHash: Buffer,
  now: Date,
): Promise<AttemptedResetCode | undefined> {
  const [resetCode] = await database.query<AttemptedResetCode>(
    `UPDATE reset_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND expires_at > $2
     RETURNING email_hash AS "emailHash", code_hash AS "codeHash", attempt_count AS "attemptCount"`,
    [emailHash, now],
  );
  return resetCode;
}

/** Returns false if the code has been used or replaced since it was read. */
export async function deleteResetCode(
  database: Queryable,
  {emailHash, codeHash}: ResetCode,
): Promise<boolean> {
  const rows = await database.query(
    'DELETE FROM reset_codes WHERE email_hash = $1 AND code_hash = $2 RETURNING email_hash',
    [emailHash, codeHash],
  );
  return rows.length > 0;
}

export async function deleteExpiredResetCodes(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM reset_codes WHERE expires_at <= $1', [now]);
}

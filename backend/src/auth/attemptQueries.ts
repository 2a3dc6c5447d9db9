import type {Queryable} from '../database/database';

interface AttemptKey {
  kind: string;
  emailHash: Buffer;
}

export async function countAttemptsSince(
  database: Queryable,
  key: AttemptKey,
  since: Date,
): Promise<number> {
  const [row] = await database.query<{count: number}>(
    'SELECT count(*) FROM auth_attempts WHERE email_hash = $1 AND kind = $2 AND attempted_at > $3',
    [key.emailHash, key.kind, since],
  );
  return row!.count;
}

export async function insertAttempt(
  database: Queryable,
  key: AttemptKey,
  now: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO auth_attempts (email_hash, kind, attempted_at) VALUES ($1, $2, $3)',
    [key.emailHash, key.kind, now],
  );
}

export async function deleteAttempts(database: Queryable, key: AttemptKey): Promise<void> {
  await database.query('DELETE FROM auth_attempts WHERE email_hash = $1 AND kind = $2', [
    key.emailHash,
    key.kind,
  ]);
}

export async function deleteAttemptsBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.query('DELETE FROM auth_attempts WHERE attempted_at < $1', [cutoff]);
}

import type {Queryable} from '../database/database';

export interface StoredTokens {
  accessTokenHash: Buffer;
  accessExpiresAt: Date;
  refreshTokenHash: Buffer;
  refreshExpiresAt: Date;
}

interface ActiveSession {
  profileId: string;
  hasPreviousRefreshToken: boolean;
}

function listTokenValues(tokens: StoredTokens): unknown[] {
  return [
    tokens.accessTokenHash,
    tokens.accessExpiresAt,
    tokens.refreshTokenHash,
    tokens.refreshExpiresAt,
  ];
}

export async function insertSession(
  database: Queryable,
  profileId: string,
  tokens: StoredTokens,
): Promise<void> {
  await database.query(
    `INSERT INTO sessions
       (access_token_hash, access_expires_at, refresh_token_hash, refresh_expires_at, profile_id)
     VALUES ($1, $2, $3, $4, $5)`,
    [...listTokenValues(tokens), profileId],
  );
}

/** Returns the session's profile id, or undefined when `presentedHash` is not a valid refresh token. */
export async function rotateSessionTokens(
  database: Queryable,
  presentedHash: Buffer,
  tokens: StoredTokens,
  now: Date,
): Promise<string | undefined> {
  const [session] = await database.query<{profileId: string}>(
    `UPDATE sessions
     SET access_token_hash = $1, access_expires_at = $2,
         refresh_token_hash = $3, refresh_expires_at = $4, previous_refresh_token_hash = $5
     WHERE (refresh_token_hash = $5 OR previous_refresh_token_hash = $5) AND refresh_expires_at > $6
     RETURNING profile_id AS "profileId"`,
    [...listTokenValues(tokens), presentedHash, now],
  );
  return session?.profileId;
}

export async function findSessionByAccessToken(
  database: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<ActiveSession | undefined> {
  const [session] = await database.query<ActiveSession>(
    `SELECT profile_id AS "profileId",
            previous_refresh_token_hash IS NOT NULL AS "hasPreviousRefreshToken"
     FROM sessions WHERE access_token_hash = $1 AND access_expires_at > $2`,
    [tokenHash, now],
  );
  return session;
}

export async function clearPreviousRefreshToken(
  database: Queryable,
  accessTokenHash: Buffer,
): Promise<void> {
  await database.query(
    'UPDATE sessions SET previous_refresh_token_hash = NULL WHERE access_token_hash = $1',
    [accessTokenHash],
  );
}

export async function deleteSession(database: Queryable, refreshTokenHash: Buffer): Promise<void> {
  await database.query(
    'DELETE FROM sessions WHERE refresh_token_hash = $1 OR previous_refresh_token_hash = $1',
    [refreshTokenHash],
  );
}

export async function deleteAllSessions(database: Queryable, profileId: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE profile_id = $1', [profileId]);
}

export async function deleteExpiredSessions(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM sessions WHERE refresh_expires_at <= $1', [now]);
}

import type {Device, PushMessage} from '@tramline/domain';
import type {Queryable} from '../database/database';

/** A session keeps one token, and a token moves to the session that registered it last. */
export async function upsertDeviceToken(
  database: Queryable,
  accessTokenHash: Buffer,
  {token, platform}: Device,
  now: Date,
): Promise<void> {
  await database.query(
    `WITH session AS (
       SELECT id FROM sessions WHERE access_token_hash = $1 FOR KEY SHARE
     ), replaced_tokens AS (
       DELETE FROM device_tokens WHERE session_id IN (SELECT id FROM session) AND token <> $2
     )
     INSERT INTO device_tokens (token, platform, session_id, updated_at)
     SELECT $2, $3, id, $4 FROM session
     ON CONFLICT (token) DO UPDATE SET platform = $3, session_id = excluded.session_id, updated_at = $4`,
    [accessTokenHash, token, platform, now],
  );
}

/** Returns a row for each device of each notification that is due. No other instance gets the same rows. */
export function claimDuePushes(database: Queryable): Promise<(PushMessage & Device)[]> {
  return database.query<PushMessage & Device>(
    `WITH claimed AS (
       UPDATE notifications SET is_push_due = false
       WHERE id IN (SELECT id FROM notifications WHERE is_push_due FOR UPDATE SKIP LOCKED)
       RETURNING id, profile_id, category
     )
     SELECT claimed.id AS "notificationId", category, token, platform
     FROM claimed JOIN sessions USING (profile_id) JOIN device_tokens ON session_id = sessions.id
     ORDER BY claimed.id`,
  );
}

import {
  CATEGORY_BY_EVENT_TYPE,
  type Notification,
  type NotificationCategory,
  type NotificationEvent,
  type NotificationSettings,
} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {DISPLAY_NAME_SQL} from '../profiles/playerSql';

const IS_UNREAD_SQL = 'NOT is_read AND category <> ALL (muted_categories)';

export interface NotificationSource {
  /** Null when the server acts by itself. */
  actorId: string | null;
  groupId: string | null;
  now: Date;
}

export interface NotificationDraft {
  recipientId: string;
  event: NotificationEvent;
}

/** Runs in the transaction that causes the events. It skips the actor and deleted accounts. */
export async function insertNotifications(
  transaction: Queryable,
  {actorId, groupId, now}: NotificationSource,
  drafts: NotificationDraft[],
): Promise<void> {
  const rows = drafts
    .filter(draft => draft.recipientId !== actorId)
    .map(draft => ({...draft, category: CATEGORY_BY_EVENT_TYPE[draft.event.type]}));
  // The row lock skips an account whose deletion commits meanwhile, which would violate the foreign key.
  await transaction.query(
    `INSERT INTO notifications
       (profile_id, category, event, actor_id, group_id, created_at, is_read, is_push_due)
     SELECT profile_id, category, event, $2, $3, $4,
       category = ANY (muted_categories), category <> ALL (muted_categories)
     FROM json_to_recordset($1) AS draft ("recipientId" uuid, category text, event jsonb)
     JOIN accounts ON profile_id = "recipientId"
     FOR KEY SHARE OF accounts`,
    [JSON.stringify(rows), actorId, groupId, now],
  );
}

export function findNotifications(
  database: Queryable,
  profileId: string,
  beforeId: number | null,
  rowCount: number,
): Promise<Notification[]> {
  return database.query<Notification>(
    `SELECT id, event, group_id AS "groupId", to_json(created_at) AS "createdAt",
       ${IS_UNREAD_SQL} AS "isUnread",
       (SELECT name FROM groups WHERE groups.id = group_id) AS "groupName",
       (SELECT json_build_object('profileId', id, 'displayName', ${DISPLAY_NAME_SQL}, 'photoKey', photo_key)
        FROM profiles WHERE profiles.id = actor_id) AS actor
     FROM notifications JOIN accounts USING (profile_id)
     WHERE profile_id = $1 AND id < $2
     ORDER BY id DESC LIMIT $3`,
    [profileId, beforeId ?? Number.MAX_SAFE_INTEGER, rowCount],
  );
}

export async function countUnreadNotifications(
  database: Queryable,
  profileId: string,
): Promise<number> {
  const [row] = await database.query<{count: number}>(
    `SELECT count(*) FROM notifications JOIN accounts USING (profile_id)
     WHERE profile_id = $1 AND ${IS_UNREAD_SQL}`,
    [profileId],
  );
  return row!.count;
}

export async function updateReadNotifications(
  database: Queryable,
  profileId: string,
  lastSeenId: number,
): Promise<void> {
  await database.query(
    'UPDATE notifications SET is_read = true WHERE profile_id = $1 AND id <= $2 AND NOT is_read',
    [profileId, lastSeenId],
  );
}

export async function findMutedCategories(
  database: Queryable,
  profileId: string,
): Promise<NotificationCategory[]> {
  const rows = await database.query<{category: NotificationCategory}>(
    'SELECT unnest(muted_categories) AS category FROM accounts WHERE profile_id = $1',
    [profileId],
  );
  return rows.map(row => row.category);
}

export async function updateMutedCategories(
  database: Queryable,
  profileId: string,
  patch: Partial<NotificationSettings>,
): Promise<void> {
  await database.query(
    `UPDATE accounts SET muted_categories = ARRAY(
       SELECT unnest(muted_categories)
       UNION SELECT key FROM json_each_text($2) WHERE value = 'false'
       EXCEPT SELECT key FROM json_each_text($2) WHERE value = 'true')
     WHERE profile_id = $1`,
    [profileId, patch],
  );
}

import type {Context} from '../../backend/src/context';
import {listNotifications, markNotificationsRead} from '../../backend/src/notifications/service';
import type {SeedPlayer} from './players';

const UNREAD_COUNT = 2;

/** The inbox is ordered by `id`, and the seed does not insert rows in `created_at` order. */
export async function renumberNotifications({database}: Context): Promise<void> {
  await database.query(
    `WITH deleted AS (DELETE FROM notifications RETURNING *)
     INSERT INTO notifications OVERRIDING USER VALUE SELECT * FROM deleted ORDER BY created_at, id`,
  );
}

export async function markOldNotificationsRead(
  context: Context,
  players: SeedPlayer[],
): Promise<void> {
  for (const player of players) {
    const {items} = await listNotifications(context, player.id, {limit: UNREAD_COUNT + 1});
    await markNotificationsRead(context, player.id, items[UNREAD_COUNT]?.id ?? 0);
  }
}

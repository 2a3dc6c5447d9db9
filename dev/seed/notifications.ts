import type {Context} from '../../backend/src/context';
import {listNotifications, markNotificationsRead} from '../../backend/src/notifications/service';
import type {SeedPlayer} from './players';

const UNREAD_COUNT = 2;

export async function markOldNotificationsRead(
  context: Context,
  players: SeedPlayer[],
): Promise<void> {
  for (const player of players) {
    const {items} = await listNotifications(context, player.id, {limit: UNREAD_COUNT + 1});
    await markNotificationsRead(context, player.id, items[UNREAD_COUNT]?.id ?? 0);
  }
}

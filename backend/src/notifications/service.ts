import {
  NOTIFICATION_CATEGORIES,
  type Notification,
  type NotificationSettings,
  type Page,
  type PageQuery,
} from '@tramline/domain';
import {z} from 'zod';
import type {Context} from '../context';
import {buildPage, parseCursor} from '../http/pagination';
import {
  countUnreadNotifications,
  findMutedCategories,
  findNotifications,
  updateMutedCategories,
  updateReadNotifications,
} from './queries';

export async function listNotifications(
  {database}: Context,
  profileId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Notification>> {
  const rows = await findNotifications(
    database,
    profileId,
    parseCursor(cursor, z.int()),
    limit + 1,
  );
  return buildPage(rows, limit, notification => notification.id);
}

export function getUnreadCount({database}: Context, profileId: string): Promise<number> {
  return countUnreadNotifications(database, profileId);
}

export function markNotificationsRead(
  {database}: Context,
  profileId: string,
  lastSeenId: number,
): Promise<void> {
  return updateReadNotifications(database, profileId, lastSeenId);
}

export async function getNotificationSettings(
  {database}: Context,
  profileId: string,
): Promise<NotificationSettings> {
  const mutedCategories = await findMutedCategories(database, profileId);
  const entries = NOTIFICATION_CATEGORIES.map(category => [
    category,
    !mutedCategories.includes(category),
  ]);
  return Object.fromEntries(entries);
}

export async function editNotificationSettings(
  context: Context,
  profileId: string,
  patch: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  await updateMutedCategories(context.database, profileId, patch);
  return getNotificationSettings(context, profileId);
}

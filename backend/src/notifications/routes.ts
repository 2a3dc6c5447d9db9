import {
  deviceSchema,
  markReadSchema,
  notificationSettingsPatchSchema,
  pageQuerySchema,
} from '@tramline/domain';
import {Router} from 'express';
import {getAccessToken, getProfileId} from '../auth/authenticate';
import type {Context} from '../context';
import {registerDevice} from './pushService';
import {
  editNotificationSettings,
  getNotificationSettings,
  getUnreadCount,
  listNotifications,
  markNotificationsRead,
} from './service';

export function createNotificationRouter(context: Context): Router {
  const router = Router();

  router.get('/notifications', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listNotifications(context, getProfileId(request), query));
  });

  router.get('/notifications/unread-count', async (request, response) => {
    response.json({unreadCount: await getUnreadCount(context, getProfileId(request))});
  });

  router.post('/notifications/read', async (request, response) => {
    const {lastSeenId} = markReadSchema.parse(request.body);
    await markNotificationsRead(context, getProfileId(request), lastSeenId);
    response.status(204).end();
  });

  router.get('/me/notification-settings', async (request, response) => {
    response.json(await getNotificationSettings(context, getProfileId(request)));
  });

  router.patch('/me/notification-settings', async (request, response) => {
    const patch = notificationSettingsPatchSchema.parse(request.body);
    response.json(await editNotificationSettings(context, getProfileId(request), patch));
  });

  router.post('/devices', async (request, response) => {
    await registerDevice(context, getAccessToken(request), deviceSchema.parse(request.body));
    response.status(204).end();
  });

  return router;
}

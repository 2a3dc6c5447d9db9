import type {Notification, NotificationSettings, Page} from '@tramline/domain';
import {api, CURSOR_PAGINATION, type Cursor} from '../api';

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    getNotifications: build.infiniteQuery<Page<Notification>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({pageParam: cursor}) => ({path: '/notifications', query: {cursor}}),
      providesTags: ['Notification'],
    }),
    getUnreadCount: build.query<{unreadCount: number}, void>({
      query: () => ({path: '/notifications/unread-count'}),
      providesTags: ['UnreadCount'],
    }),
    // The open list is not refetched, so that it goes on showing which rows were new.
    markNotificationsRead: build.mutation<null, number>({
      query: lastSeenId => ({method: 'POST', path: '/notifications/read', body: {lastSeenId}}),
      invalidatesTags: ['UnreadCount'],
    }),
    // It provides no tag: a refetch after one toggle would overwrite the next toggle's update.
    getNotificationSettings: build.query<NotificationSettings, void>({
      query: () => ({path: '/me/notification-settings'}),
    }),
    updateNotificationSettings: build.mutation<NotificationSettings, Partial<NotificationSettings>>(
      {
        query: body => ({method: 'PATCH', path: '/me/notification-settings', body}),
        invalidatesTags: ['Notification', 'UnreadCount'],
        onQueryStarted(patch, {dispatch, queryFulfilled}) {
          const optimisticUpdate = dispatch(
            notificationsApi.util.updateQueryData(
              'getNotificationSettings',
              undefined,
              settings => {
                Object.assign(settings, patch);
              },
            ),
          );
          queryFulfilled.catch(optimisticUpdate.undo);
        },
      },
    ),
  }),
});

export const {
  useGetNotificationsInfiniteQuery,
  useGetUnreadCountQuery,
  useMarkNotificationsReadMutation,
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
} = notificationsApi;

import {z} from 'zod';

export const NOTIFICATION_CATEGORIES = ['matches', 'groups', 'barrage', 'reservations'] as const;

export const notificationSettingsPatchSchema = z.partialRecord(
  z.enum(NOTIFICATION_CATEGORIES),
  z.boolean(),
);

/** Marks as read every notification up to the newest one that the user has seen. */
export const markReadSchema = z.object({lastSeenId: z.int().min(0)});

export const deviceSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/, 'must be 1 to 1024 visible ASCII characters'),
  platform: z.enum(['ios', 'android']),
});

export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];
export type NotificationSettings = Record<NotificationCategory, boolean>;
export type Device = z.infer<typeof deviceSchema>;

import type {Device} from '@tramline/domain';
import {computeSha256} from '../auth/secrets';
import type {Context} from '../context';
import {claimDuePushes, upsertDeviceToken} from './pushQueries';

export function registerDevice(
  {database, clock}: Context,
  accessToken: string,
  device: Device,
): Promise<void> {
  return upsertDeviceToken(database, computeSha256(accessToken), device, clock.getNow());
}

/** A job, so that no request waits for a delivery. A failed push is dropped; the inbox has it. */
export async function deliverDuePushes({database, pushSender, logger}: Context): Promise<void> {
  for (const {token, platform, ...message} of await claimDuePushes(database)) {
    await pushSender
      .sendPush({token, platform}, message)
      .catch(() => logger.warn(`push of notification ${message.notificationId} failed`));
  }
}

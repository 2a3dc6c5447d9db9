import type {Device, PushMessage} from '@tramline/domain';

export interface PushSender {
  sendPush(device: Device, message: PushMessage): Promise<void>;
}

/** Tramline has no push vendor. A deployment that adds one passes its own sender in `main.ts`. */
export const disabledPushSender: PushSender = {sendPush: async () => {}};

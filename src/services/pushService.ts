import type {Device, PushMessage} from '@tramline/domain';

export interface PushService {
  /** Resolves to null when this phone cannot receive pushes. */
  requestDevice(): Promise<Device | null>;
  /** Starts receiving the pushes for `token`, which the server now has. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** Tramline has no push vendor, so no phone has a token. The inbox shows every notification. */
export const disabledPushService: PushService = {
  requestDevice: async () => null,
  register: async () => {},
  unregister: async () => {},
  onMessage: () => () => {},
};

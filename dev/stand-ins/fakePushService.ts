import type {PushMessage} from '@tramline/domain';
import type {PushService} from '@/services/pushService';

interface FakePushService extends PushService {
  registeredToken: string | null;
  emitMessage(message: PushMessage): void;
}

export function createFakePushService(): FakePushService {
  const deviceToken = crypto.randomUUID();
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    registeredToken: null,
    requestDevice: async () => ({token: deviceToken, platform: 'android'}),
    async register(token) {
      this.registeredToken = token;
    },
    async unregister() {
      this.registeredToken = null;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitMessage: message => handlers.forEach(handler => handler(message)),
  };
}

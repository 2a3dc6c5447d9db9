import type {Services} from '.';
import {createHttpTransport} from './apiTransport';
import {createNetInfoConnectivity} from './connectivity';
import {createNativeStorage} from './keyValueStorage';
import {disabledPushService} from './pushService';
import {nativeSharing} from './sharing';
import {keychainTokenStore} from './tokenStore';

export function createNativeServices(apiUrl: string): Services {
  return {
    transport: createHttpTransport(apiUrl),
    connectivity: createNetInfoConnectivity(apiUrl),
    storage: createNativeStorage(),
    tokenStore: keychainTokenStore,
    push: disabledPushService,
    sharing: nativeSharing,
  };
}

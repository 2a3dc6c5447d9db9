import type {Services} from '.';
import {createNativeApiImages} from './apiImages';
import {createHttpTransport} from './apiTransport';
import {createNetInfoConnectivity} from './connectivity';
import {createNativeStorage} from './keyValueStorage';
import {nativePhotoPicker} from './photoPicker';
import {disabledPushService} from './pushService';
import {nativeSharing} from './sharing';
import {keychainTokenStore} from './tokenStore';

export function createNativeServices(apiUrl: string): Services {
  return {
    transport: createHttpTransport(apiUrl),
    apiImages: createNativeApiImages(apiUrl),
    connectivity: createNetInfoConnectivity(apiUrl),
    storage: createNativeStorage(),
    tokenStore: keychainTokenStore,
    photoPicker: nativePhotoPicker,
    push: disabledPushService,
    sharing: nativeSharing,
  };
}

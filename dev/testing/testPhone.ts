import {api} from '@/data/api';
import {subscribeToDeviceEvents} from '@/data/deviceEvents';
import {loadStore} from '@/data/store';
import {createNativeApiImages} from '@/services/apiImages';
import {createHttpTransport, NETWORK_FAILURE} from '@/services/apiTransport';
import {createFakePushService} from '../stand-ins/fakePushService';
import {createManualConnectivity} from '../stand-ins/manualConnectivity';
import {createMemoryStorage} from '../stand-ins/memoryStorage';
import {createStorageTokenStore} from '../stand-ins/storageTokenStore';

export type TestPhone = ReturnType<typeof createTestPhone>;

/** The `Services` of one phone. They outlive a launch of the app, as a real phone's do. */
export function createTestPhone(
  serverTransport = createHttpTransport(process.env.TRAMLINE_API_URL),
) {
  const phone = {
    apiImages: createNativeApiImages(process.env.TRAMLINE_API_URL),
    connectivity: createManualConnectivity(),
    storage: createMemoryStorage(),
    tokenStore: createStorageTokenStore(createMemoryStorage()),
    photoPicker: {pickPhoto: jest.fn(), openPermissionSettings: jest.fn()},
    push: createFakePushService(),
    sharing: {shareText: jest.fn()},
    /** A test replaces this to lose, delay or answer requests. */
    interceptRequest: (_request, forwardRequest) => forwardRequest(),
    transport: {
      sendRequest: async request =>
        phone.connectivity.isOnline
          ? phone.interceptRequest(request, () => serverTransport.sendRequest(request))
          : NETWORK_FAILURE,
    },
  };
  return phone;
}

/** Starts the app's store without its scenes. After `kill`, it can neither write nor send. */
export async function launchStore(phone: TestPhone) {
  const services = {...phone, storage: {...phone.storage}, transport: {...phone.transport}};
  const store = await loadStore(services);
  const unsubscribe = subscribeToDeviceEvents(store, phone);
  return {
    ...store,
    kill() {
      services.storage.setItem = services.transport.sendRequest = () => new Promise(() => {});
      unsubscribe();
      store.dispatch(api.util.resetApiState());
    },
  };
}

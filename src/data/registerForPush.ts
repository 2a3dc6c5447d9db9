import type {AppThunk} from './store';

/** A failed registration is repeated on the next launch. */
export function registerForPush(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {apiClient, services: {push}}) => {
    const device = await push.requestDevice();
    if (!device) {
      return;
    }
    const {error} = await apiClient.sendRequest({method: 'POST', path: '/devices', body: device});
    if (!error) {
      await push.register(device.token);
    }
  };
}

import type {RequestError} from '@tramline/domain';
import {useCallback, useEffect, useState} from 'react';
import type {Services} from '@/services';
import {api} from './api';
import {subscribeToDeviceEvents} from './deviceEvents';
import {loadStore, type AppStore} from './store';

interface StoreLoader {
  store?: AppStore;
  error?: RequestError;
  reload: () => void;
}

export function useStoreLoader(services: Services): StoreLoader {
  const [result, setResult] = useState<Omit<StoreLoader, 'reload'>>({});

  const reload = useCallback(() => {
    setResult({});
    loadStore(services).then(
      store => setResult({store}),
      () => setResult({error: {status: null, code: 'storage'}}),
    );
  }, [services]);

  useEffect(reload, [reload]);

  const {store} = result;
  useEffect(() => {
    if (!store) {
      return undefined;
    }
    const unsubscribe = subscribeToDeviceEvents(store, services);
    return () => {
      // Android can unmount the app and keep its JavaScript running; the reset stops all timers.
      unsubscribe();
      store.dispatch(api.util.resetApiState());
    };
  }, [store, services]);

  return {...result, reload};
}

import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';
import type {Connectivity} from '@/services/connectivity';
import type {AppStore} from './store';

/** Reports foreground and connectivity changes to the store. Returns the unsubscribe function. */
export function subscribeToDeviceEvents(store: AppStore, connectivity: Connectivity): () => void {
  return setupListeners(store.dispatch, (dispatch, {onFocus, onFocusLost, onOnline, onOffline}) => {
    const appStateSubscription = AppState.addEventListener('change', state =>
      dispatch(state === 'active' ? onFocus() : onFocusLost()),
    );
    const unsubscribeFromConnectivity = connectivity.subscribe(isOnline => {
      // The phone also reports changes of signal strength, which must not refetch every query.
      if (isOnline !== store.getState().api.config.online) {
        dispatch(isOnline ? onOnline() : onOffline());
      }
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
    };
  });
}

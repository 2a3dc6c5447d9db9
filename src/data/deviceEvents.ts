import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';
import type {Services} from '@/services';
import {api} from './api';
import type {AppStore} from './store';

/** Reports foreground changes, connectivity changes and pushes. Returns the unsubscribe function. */
export function subscribeToDeviceEvents(
  store: AppStore,
  {connectivity, push}: Services,
): () => void {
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
    const unsubscribeFromPush = push.onMessage(() =>
      dispatch(api.util.invalidateTags(['UnreadCount'])),
    );
    return () => {
      unsubscribeFromPush();
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
    };
  });
}

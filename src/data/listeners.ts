import {createListenerMiddleware, isAnyOf, type Middleware} from '@reduxjs/toolkit';
import {getPhoneLanguage, setLanguage} from '@/i18n';
import {ALL_TAGS, api} from './api';
import {syncInterrupted} from './match-queue/matchQueueSlice';
import {syncMatchQueue} from './match-queue/syncMatchQueue';
import {selectWaitingEntries} from './match-queue/selectors';
import {subscribeToOfflineQueries} from './offlineCache';
import {registerForPush} from './registerForPush';
import {sessionStarted} from './session/sessionSlice';
import type {AppDispatch, RootState} from './store';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export function createListeners(): Middleware {
  const {middleware, startListening} = createListenerMiddleware<RootState, AppDispatch>();

  startListening({
    actionCreator: sessionStarted,
    effect: (_action, {dispatch}) => dispatch(subscribeToOfflineQueries()),
  });

  startListening({
    actionCreator: sessionStarted,
    effect: (_action, {dispatch}) => dispatch(registerForPush()),
  });

  // A new notification means that someone else has changed data that is on the screen.
  startListening({
    predicate: (_action, {offlineCache}, {offlineCache: previousCache}) =>
      (offlineCache.getUnreadCount?.unreadCount ?? 0) >
      (previousCache.getUnreadCount?.unreadCount ?? Infinity),
    effect(_action, {dispatch}) {
      dispatch(api.util.invalidateTags([...ALL_TAGS]));
    },
  });

  startListening({
    matcher: isAnyOf(sessionStarted, api.internalActions.onFocus, api.internalActions.onOnline),
    effect: (_action, {dispatch}) => dispatch(syncMatchQueue()),
  });

  startListening({
    actionCreator: syncInterrupted,
    async effect(_action, {dispatch, getState, condition, unsubscribe, subscribe}) {
      // One backoff loop at a time. It ends when nothing waits, or when the session's state is reset.
      unsubscribe();
      let retryDelayMs = INITIAL_RETRY_DELAY_MS;
      while (
        selectWaitingEntries(getState()).length > 0 &&
        !(await condition(api.util.resetApiState.match, retryDelayMs))
      ) {
        await dispatch(syncMatchQueue());
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
      subscribe();
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.preferences.language !== previousState.preferences.language,
    effect(_action, {getState}) {
      const {language} = getState().preferences;
      setLanguage(language === 'system' ? getPhoneLanguage() : language);
    },
  });

  return middleware;
}

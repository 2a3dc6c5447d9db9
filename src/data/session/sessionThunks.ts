import type {Credentials, Session} from '@tramline/domain';
import {api} from '../api';
import type {AppThunk} from '../store';
import {accountDeleted, sessionEnded, sessionStarted} from './sessionSlice';

/** Rejects with a `RequestError` when the server refuses the credentials or cannot be reached. */
export function authenticateUser(
  operation: 'signin' | 'signup',
  credentials: Credentials,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {apiClient, services}) => {
    const result = await apiClient.sendRequest<Session>({
      method: 'POST',
      path: `/auth/${operation}`,
      body: credentials,
    });
    if (result.error) {
      throw result.error;
    }
    await services.tokenStore.writeSession(result.data);
    apiClient.setSession(result.data);
    dispatch(sessionStarted(result.data.profileId));
  };
}

/** Removes the tokens and all cached data from the phone. Unsent matches stay in the queue. */
export function endLocalSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {apiClient, services}) => {
    apiClient.setSession(null);
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    await Promise.all([services.tokenStore.clearSession(), services.push.unregister()]);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, {apiClient}) => {
    const body = {refreshToken: apiClient.getSession()?.refreshToken};
    // Not awaited: signing out must work without a connection.
    apiClient.sendRequest({method: 'POST', path: '/auth/signout', body});
    return dispatch(endLocalSession());
  };
}

/** Rejects with a `RequestError` when the server refuses the password or cannot be reached. */
export function deleteAccount(profileId: string, password: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {apiClient}) => {
    const {error} = await apiClient.sendRequest({method: 'DELETE', path: '/me', body: {password}});
    if (error) {
      throw error;
    }
    dispatch(accountDeleted(profileId));
    await dispatch(endLocalSession());
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {apiClient, services}) => {
    const {profileId} = getState().session;
    // iOS keeps keychain entries across a reinstall, so tokens without a stored profileId are stale.
    // Android can invalidate them, which must lead to Sign in and not block the launch.
    const session = profileId ? await services.tokenStore.readSession().catch(() => null) : null;
    if (session?.profileId !== profileId) {
      return dispatch(endLocalSession());
    }
    apiClient.setSession(session);
    dispatch(sessionStarted(session.profileId));
  };
}

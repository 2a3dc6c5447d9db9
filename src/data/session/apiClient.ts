import type {RequestError, Session} from '@tramline/domain';
import type {Services} from '@/services';
import type {ApiRequest, ApiResult} from '@/services/apiTransport';
import {createSingleFlight} from '../singleFlight';

const UNAUTHENTICATED: RequestError = {status: 401, code: 'unauthenticated'};

/** Adds the bearer token to requests, and refreshes it when it has expired. */
export interface ApiClient {
  getSession(): Session | null;
  setSession(session: Session | null): void;
  /** Calls `listener` after each sign-in, refresh and sign-out. Returns the unsubscribe function. */
  subscribeToSession(listener: () => void): () => void;
  sendRequest<Data>(request: ApiRequest): Promise<ApiResult<Data>>;
}

export function createApiClient(
  {transport, tokenStore}: Services,
  onSessionExpired: () => void,
): ApiClient {
  let session: Session | null = null;
  const runRefresh = createSingleFlight<RequestError | null>();
  const sessionListeners = new Set<() => void>();

  function setSession(nextSession: Session | null): void {
    session = nextSession;
    sessionListeners.forEach(listener => listener());
  }

  async function refreshSession(expiredSession: Session): Promise<RequestError | null> {
    const body = {refreshToken: expiredSession.refreshToken};
    const result = await transport.sendRequest<Session>({
      method: 'POST',
      path: '/auth/refresh',
      body,
    });
    if (session !== expiredSession) {
      return UNAUTHENTICATED;
    }
    if (result.error) {
      // Only the server's refusal ends a session. A lost or failed refresh is tried again later.
      if (result.error.status === 401) {
        onSessionExpired();
      }
      return result.error;
    }
    try {
      // First use of the new pair revokes the stored one, so the keychain must have it before then.
      await tokenStore.writeSession(result.data);
    } catch {
      return {status: null, code: 'storage'};
    }
    if (session === expiredSession) {
      setSession(result.data);
    }
    return null;
  }

  /** Sends nothing, and returns no data, once `profileId` is no longer signed in. */
  async function sendAsProfile<Data>(
    profileId: string,
    request: ApiRequest,
  ): Promise<ApiResult<Data>> {
    if (session?.profileId !== profileId) {
      return {error: UNAUTHENTICATED};
    }
    const result = await transport.sendRequest<Data>({
      ...request,
      accessToken: session.accessToken,
    });
    return session?.profileId === profileId ? result : {error: UNAUTHENTICATED};
  }

  async function sendRequest<Data>(request: ApiRequest): Promise<ApiResult<Data>> {
    if (request.path.startsWith('/auth/')) {
      return transport.sendRequest(request);
    }
    const usedSession = session;
    if (!usedSession) {
      return {error: UNAUTHENTICATED};
    }
    const result = await sendAsProfile<Data>(usedSession.profileId, request);
    if (result.error?.status !== 401) {
      return result;
    }
    const refreshError =
      session === usedSession ? await runRefresh(() => refreshSession(usedSession)) : null;
    return refreshError ? {error: refreshError} : sendAsProfile(usedSession.profileId, request);
  }

  return {
    getSession: () => session,
    setSession,
    subscribeToSession(listener) {
      sessionListeners.add(listener);
      return () => sessionListeners.delete(listener);
    },
    sendRequest,
  };
}

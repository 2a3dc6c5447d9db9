import {useMemo, useSyncExternalStore, type PropsWithChildren, type ReactNode} from 'react';
import {PhotoLoaderContext, type PhotoLoader} from '@/components/Avatar/PhotoLoaderContext';
import {useAppSelector, useIsOnline} from '@/data/hooks';
import type {ApiClient} from '@/data/session/apiClient';
import {useServices} from '@/services/ServicesContext';

/** Authorizes the avatars' photos, and retries them on a new token, connection or foreground. */
export function PhotoLoaderProvider({
  apiClient,
  children,
}: PropsWithChildren<{apiClient: ApiClient}>): ReactNode {
  const {apiImages} = useServices();
  const session = useSyncExternalStore(apiClient.subscribeToSession, apiClient.getSession);
  const isOnline = useIsOnline();
  const isInForeground = useAppSelector(state => state.api.config.focused);

  const loader = useMemo(
    (): PhotoLoader | null =>
      session && {
        buildSource: photoKey => apiImages.buildSource(`/photos/${photoKey}`, session.accessToken),
        retryKey: `${session.accessToken} ${isOnline} ${isInForeground}`,
      },
    [apiImages, session, isOnline, isInForeground],
  );
  return <PhotoLoaderContext value={loader}>{children}</PhotoLoaderContext>;
}

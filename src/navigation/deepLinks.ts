import {useEffect, useMemo, useState} from 'react';
import {Linking} from 'react-native';
import {useAppNavigation} from '@/scenes/routes';

const MATCH_LINK = /^tramline:\/\/match\/([\da-f-]{36})/i;
const INVITE_LINK = /^tramline:\/\/invite\/([\da-z-]{1,20})/i;

export interface PendingLink {
  url: string | null;
  clear: () => void;
}

/** Holds the last link that opened the app, also through sign-in and Profile setup. */
export function usePendingLink(): PendingLink {
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    Linking.getInitialURL().then(setUrl);
    const subscription = Linking.addEventListener('url', event => setUrl(event.url));
    return () => subscription.remove();
  }, []);
  return useMemo(() => ({url, clear: () => setUrl(null)}), [url]);
}

/** Opens the link's scene. Only a screen that is shown while signed in calls this. */
export function useLinkNavigation({url, clear}: PendingLink): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    const matchId = url?.match(MATCH_LINK)?.[1]?.toLowerCase();
    const code = url?.match(INVITE_LINK)?.[1];
    if (matchId) {
      navigation.popTo('Tabs', {
        screen: 'MatchesTab',
        params: {screen: 'MatchDetail', params: {matchId}, initial: false},
      });
    } else if (code) {
      navigation.push('JoinGroup', {code});
    }
    clear();
  }, [url, clear, navigation]);
}

import type {DisplayedMatch, RegisteredPlayer} from '@tramline/domain';
import {useMemo} from 'react';
import {useGetRecentMatchesQuery} from '@/data/endpoints/matches';
import {
  useActiveGroups,
  useAppDispatch,
  useAppSelector,
  useOfflineData,
  useOwnPlayer,
} from '@/data/hooks';
import {mergeQueue} from '@/data/match-queue/mergeQueue';
import {selectOwnEntries} from '@/data/match-queue/selectors';
import {syncMatchQueue} from '@/data/match-queue/syncMatchQueue';
import {refetchOfflineQueries} from '@/data/offlineCache';
import {useAppNavigation} from '../routes';
import {useOpenMatch} from '../shared/useOpenMatch';
import {useQueryState, type QueryState} from '../shared/useQueryState';

const LAST_MATCH_COUNT = 5;

interface HomeViewModel {
  player: RegisteredPlayer;
  lastMatches: QueryState<DisplayedMatch[]>;
  hasNoGroup: boolean;
  refresh: () => Promise<unknown>;
  openMatch: (matchId: string) => void;
  openMatchForm: () => void;
  openHistory: () => void;
  openGroups: () => void;
  openSettings: () => void;
}

export function useHomeViewModel(): HomeViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const entries = useAppSelector(selectOwnEntries);
  const areGroupsLoaded = useOfflineData('getGroups') !== undefined;
  const activeGroups = useActiveGroups();
  const recentMatches = useQueryState(
    useGetRecentMatchesQuery(),
    useOfflineData('getRecentMatches'),
  );
  const lastMatches = useMemo(
    () =>
      recentMatches.data &&
      mergeQueue(recentMatches.data, entries, () => true).matches.slice(0, LAST_MATCH_COUNT),
    [recentMatches.data, entries],
  );

  return {
    player: useOwnPlayer(),
    lastMatches: {...recentMatches, data: lastMatches},
    hasNoGroup: areGroupsLoaded && activeGroups.length === 0,
    refresh: () => Promise.all([dispatch(syncMatchQueue()), dispatch(refetchOfflineQueries())]),
    openMatch: useOpenMatch(),
    openMatchForm: () => navigation.navigate('MatchForm', {}),
    openHistory: () => navigation.navigate('MatchesTab', {screen: 'MatchHistory', pop: true}),
    openGroups: () => navigation.navigate('GroupsTab', {screen: 'Groups', pop: true}),
    openSettings: () => navigation.navigate('Settings'),
  };
}

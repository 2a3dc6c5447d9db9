import type {DisplayedMatch, RegisteredPlayer, StatisticsSummary} from '@tramline/domain';
import {useMemo} from 'react';
import {useGetRecentMatchesQuery} from '@/data/endpoints/matches';
import {useGetStatisticsSummaryQuery} from '@/data/endpoints/statistics';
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
  content: QueryState<{summary: StatisticsSummary; matches: DisplayedMatch[]}>;
  hasNoGroup: boolean;
  openMatch: (matchId: string) => void;
  openMatchForm: () => void;
  openHistory: () => void;
  openStatistics: () => void;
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
  const summary = useQueryState(
    useGetStatisticsSummaryQuery(),
    useOfflineData('getStatisticsSummary'),
  );
  const matches = useMemo(
    () =>
      recentMatches.data &&
      mergeQueue(recentMatches.data, entries, () => true).matches.slice(0, LAST_MATCH_COUNT),
    [recentMatches.data, entries],
  );

  return {
    player: useOwnPlayer(),
    content: {
      data: summary.data && matches && {summary: summary.data, matches},
      error: summary.error ?? recentMatches.error,
      refresh: () => Promise.all([dispatch(syncMatchQueue()), dispatch(refetchOfflineQueries())]),
    },
    hasNoGroup: areGroupsLoaded && activeGroups.length === 0,
    openMatch: useOpenMatch(),
    openMatchForm: () => navigation.navigate('MatchForm', {}),
    openHistory: () => navigation.navigate('MatchesTab', {screen: 'MatchHistory', pop: true}),
    openStatistics: () => navigation.navigate('StatisticsTab', {screen: 'Statistics', pop: true}),
    openGroups: () => navigation.navigate('GroupsTab', {screen: 'Groups', pop: true}),
    openSettings: () => navigation.navigate('Settings'),
  };
}

import {
  satisfiesFilters,
  type DisplayedMatch,
  type Match,
  type MatchFilters,
} from '@tramline/domain';
import {useMemo} from 'react';
import type {PageFooterProps} from '@/components/PageFooter/PageFooter';
import {useGetMatchHistoryInfiniteQuery, useGetRecentMatchesQuery} from '@/data/endpoints/matches';
import {
  useAppDispatch,
  useAppSelector,
  useIsOnline,
  useOfflineData,
  useProfile,
} from '@/data/hooks';
import {mergeQueue} from '@/data/match-queue/mergeQueue';
import {selectOwnEntries} from '@/data/match-queue/selectors';
import {syncMatchQueue} from '@/data/match-queue/syncMatchQueue';
import {extendWindow} from '@/data/matchWindow';
import {translate, translateError} from '@/i18n';
import {useLoadNextPage} from './useLoadNextPage';
import {useQueryState, type QueryState} from './useQueryState';
import {useRefreshOnFocus} from './useRefreshOnFocus';

export interface MatchHistory {
  matches: DisplayedMatch[];
  /** Null while only part of the history is on the phone and the server has not counted it. */
  totalCount: number | null;
  isComplete: boolean;
}

export interface MatchHistoryState extends QueryState<MatchHistory> {
  /** Null once the list is complete. */
  footer: PageFooterProps | null;
  loadNextPage: () => void;
}

/** The user's matches from the server, or else from the phone, with the queue applied. */
export function useMatchHistory(filters: MatchFilters): MatchHistoryState {
  const dispatch = useAppDispatch();
  const profileId = useProfile().id;
  const isOnline = useIsOnline();
  const entries = useAppSelector(selectOwnEntries);
  const recentMatches = useOfflineData('getRecentMatches');
  // The list shows cached matches below the fetched pages, so the two are refreshed together.
  const recentQuery = useGetRecentMatchesQuery(undefined, {refetchOnMountOrArgChange: false});
  useRefreshOnFocus(recentQuery);
  const query = useGetMatchHistoryInfiniteQuery(filters);
  const pages = query.currentData?.pages;

  const history = useMemo((): MatchHistory | undefined => {
    const isListed = (match: Match): boolean => satisfiesFilters(match, filters, profileId);
    const cached = {
      items: recentMatches?.items.filter(isListed) ?? [],
      isComplete: recentMatches?.isComplete ?? false,
    };
    const fetched = pages && {
      items: pages.flatMap(page => page.items),
      isComplete: !pages[pages.length - 1]?.nextCursor,
    };
    const source =
      fetched && (isOnline || fetched.items.length >= cached.items.length)
        ? extendWindow(fetched, cached)
        : cached;

    const {matches, countChange} = mergeQueue(source, entries, isListed);
    if (source.isComplete) {
      return {matches, totalCount: matches.length, isComplete: true};
    }
    const serverCount = pages?.[0]?.totalCount;
    const isKnown = matches.length > 0 || pages !== undefined || !isOnline;
    return isKnown
      ? {matches, totalCount: serverCount ? serverCount + countChange : null, isComplete: false}
      : undefined;
  }, [pages, recentMatches, entries, filters, profileId, isOnline]);

  // The list's footer reports a failed later page, so no toast is needed for it.
  const state = useQueryState({
    ...query,
    currentData: history,
    error: query.isFetchNextPageError ? undefined : query.error,
  });
  const onlineMessage = query.isError
    ? translateError(state.error ?? {code: 'network'})
    : undefined;

  const footer = {
    message: isOnline ? onlineMessage : translate('history.endOfCache'),
    onRetry: () => (pages ? query.fetchNextPage() : query.refetch()),
  };
  return {
    ...state,
    footer: history?.isComplete ? null : footer,
    loadNextPage: useLoadNextPage(query),
    refresh: () =>
      Promise.all([
        dispatch(syncMatchQueue()),
        recentQuery.refetch(),
        query.refetch({refetchCachedPages: false}),
      ]),
  };
}

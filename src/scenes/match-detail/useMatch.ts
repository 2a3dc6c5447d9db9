import {skipToken} from '@reduxjs/toolkit/query';
import type {DisplayedMatch, Match} from '@tramline/domain';
import {matchesApi, useGetMatchQuery} from '@/data/endpoints/matches';
import {useAppDispatch, useAppSelector} from '@/data/hooks';
import {applyEntry} from '@/data/match-queue/mergeQueue';
import {selectEntry} from '@/data/match-queue/selectors';
import {syncMatchQueue} from '@/data/match-queue/syncMatchQueue';
import type {RootState} from '@/data/store';
import {useQueryState, type QueryState} from '../shared/useQueryState';

/** Finds the match in a list that is already loaded, so that its detail opens without a request. */
function selectListedMatch(state: RootState, matchId: string): Match | undefined {
  const historyPages = matchesApi.util
    .selectCachedArgsForQuery(state, 'getMatchHistory')
    .flatMap(
      filters => matchesApi.endpoints.getMatchHistory.select(filters)(state).data?.pages ?? [],
    );
  return [state.offlineCache.getRecentMatches, ...historyPages]
    .flatMap(list => list?.items ?? [])
    .find(match => match.id === matchId);
}

export function useMatch(matchId: string): QueryState<DisplayedMatch> {
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state => selectEntry(state, matchId));
  const listedMatch = useAppSelector(state => selectListedMatch(state, matchId));
  const isUnsent = entry !== undefined && entry.status !== 'synced';
  const state = useQueryState(
    useGetMatchQuery(isUnsent ? skipToken : matchId),
    entry?.match ?? listedMatch,
  );
  const match = entry && state.data ? applyEntry(entry, state.data) : state.data;

  return {
    data: match ?? undefined,
    error: match === null ? {status: 410, code: 'match_deleted'} : state.error,
    refresh: () => Promise.all([dispatch(syncMatchQueue()), state.refresh()]),
  };
}

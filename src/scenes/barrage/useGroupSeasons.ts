import {skipToken} from '@reduxjs/toolkit/query';
import {findLatestSeason, type Season, type SeasonSummary} from '@tramline/domain';
import {useGetSeasonQuery, useGetSeasonsQuery} from '@/data/endpoints/seasons';
import {useQueryState, type QueryState} from '../shared/useQueryState';

export interface GroupSeasons {
  summaries: SeasonSummary[];
  /** Null when the group has never started a season. */
  season: Season | null;
}

/** Loads a group's seasons, and one of them in full: `seasonId`, or else the newest started one. */
export function useGroupSeasons(groupId: string, seasonId?: string): QueryState<GroupSeasons> {
  const listState = useQueryState(useGetSeasonsQuery(groupId));
  const summaries = listState.data?.items;
  const selectedId = seasonId ?? findLatestSeason(summaries ?? [])?.id;
  const seasonState = useQueryState(useGetSeasonQuery(selectedId ?? skipToken));
  const season = selectedId ? seasonState.data : null;

  return {
    data: summaries && season !== undefined ? {summaries, season} : undefined,
    error: listState.error ?? seasonState.error,
    refresh: () => Promise.all([listState.refresh(), seasonState.refresh()]),
  };
}

import {skipToken} from '@reduxjs/toolkit/query';
import type {RegisteredPlayer, Season} from '@tramline/domain';
import {useGetMembersQuery} from '@/data/endpoints/groups';
import {useGetSeasonQuery} from '@/data/endpoints/seasons';
import {useGroupSeasons} from '../barrage/useGroupSeasons';
import {useRouteParams} from '../routes';
import {useQueryState, type QueryState} from '../shared/useQueryState';

export interface SeasonFormSource {
  groupId: string;
  members: RegisteredPlayer[];
  /** The active season, or else the last closed one. */
  previousSeason: Season | null;
  draft: Season | null;
}

/** Loads what the form opens with. */
export function useSeasonFormSource(): QueryState<SeasonFormSource> {
  const {groupId, draftId} = useRouteParams<'SeasonForm'>();
  const membersState = useQueryState(useGetMembersQuery(groupId));
  const seasonsState = useGroupSeasons(groupId);
  const draftQuery = useGetSeasonQuery(draftId ?? skipToken);
  const states = [membersState, seasonsState, useQueryState(draftQuery)];

  const members = membersState.data?.items;
  const previousSeason = seasonsState.data?.season;
  // `currentData` outlives the draft's deletion, which keeps the form on screen while it closes.
  const draft = draftId ? draftQuery.currentData : null;
  const isLoaded = members !== undefined && previousSeason !== undefined && draft !== undefined;

  return {
    data: isLoaded ? {groupId, members, previousSeason, draft} : undefined,
    error: states.find(state => state.error)?.error,
    refresh: () => Promise.all(states.map(state => state.refresh())),
  };
}

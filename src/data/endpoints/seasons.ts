import type {
  CloseSeasonRequest,
  CreateSeasonRequest,
  FixtureSummary,
  List,
  OpenFixture,
  OwnDivision,
  Season,
  SeasonInput,
  SeasonPatch,
  SeasonSummary,
  WalkoverRequest,
} from '@tramline/domain';
import {api} from '../api';

/** Standings and fixtures follow the group's matches, its members and their profiles. */
const STANDINGS_TAGS = ['Season', 'Match', 'Group', 'Profile'] as const;

export const seasonsApi = api.injectEndpoints({
  endpoints: build => ({
    getSeasons: build.query<List<SeasonSummary>, string>({
      query: groupId => ({path: `/groups/${groupId}/seasons`}),
      providesTags: ['Season', 'Group'],
    }),
    getSeason: build.query<Season, string>({
      query: seasonId => ({path: `/seasons/${seasonId}`}),
      providesTags: STANDINGS_TAGS,
    }),
    getFixture: build.query<FixtureSummary, string>({
      query: fixtureId => ({path: `/fixtures/${fixtureId}`}),
      providesTags: ['Season'],
    }),
    getOpenFixtures: build.query<List<OpenFixture>, void>({
      query: () => ({path: '/me/fixtures'}),
      providesTags: STANDINGS_TAGS,
    }),
    getOwnDivisions: build.query<List<OwnDivision>, void>({
      query: () => ({path: '/me/divisions'}),
      providesTags: STANDINGS_TAGS,
    }),
    createSeason: build.mutation<Season, CreateSeasonRequest & {groupId: string}>({
      query: ({groupId, ...body}) => ({method: 'POST', path: `/groups/${groupId}/seasons`, body}),
      // A rejection is often the first sign that a member has left.
      invalidatesTags: ['Season', 'Group'],
    }),
    editSeason: build.mutation<Season, SeasonInput & {seasonId: string}>({
      query: ({seasonId, ...body}) => ({method: 'PUT', path: `/seasons/${seasonId}`, body}),
      invalidatesTags: ['Season', 'Group'],
    }),
    deleteSeason: build.mutation<void, string>({
      query: seasonId => ({method: 'DELETE', path: `/seasons/${seasonId}`}),
      invalidatesTags: ['Season'],
    }),
    startSeason: build.mutation<Season, string>({
      query: seasonId => ({method: 'POST', path: `/seasons/${seasonId}/start`}),
      invalidatesTags: ['Season'],
    }),
    changeSeasonEnd: build.mutation<Season, SeasonPatch & {seasonId: string}>({
      query: ({seasonId, ...body}) => ({method: 'PATCH', path: `/seasons/${seasonId}`, body}),
      invalidatesTags: ['Season'],
    }),
    closeSeason: build.mutation<Season, CloseSeasonRequest & {seasonId: string}>({
      query: ({seasonId, ...body}) => ({method: 'POST', path: `/seasons/${seasonId}/close`, body}),
      invalidatesTags: ['Season', 'Match'],
    }),
    withdrawPlayer: build.mutation<Season, {seasonId: string; profileId: string}>({
      query: ({seasonId, profileId}) => ({
        method: 'POST',
        path: `/seasons/${seasonId}/players/${profileId}/withdraw`,
      }),
      invalidatesTags: ['Season'],
    }),
    recordWalkover: build.mutation<Season, WalkoverRequest & {fixtureId: string}>({
      query: ({fixtureId, ...body}) => ({
        method: 'POST',
        path: `/fixtures/${fixtureId}/walkover`,
        body,
      }),
      invalidatesTags: ['Season'],
    }),
    reopenFixture: build.mutation<Season, string>({
      query: fixtureId => ({method: 'POST', path: `/fixtures/${fixtureId}/reopen`}),
      invalidatesTags: ['Season', 'Match'],
    }),
  }),
});

export const {
  useGetSeasonsQuery,
  useGetSeasonQuery,
  useGetFixtureQuery,
  useGetOpenFixturesQuery,
  useGetOwnDivisionsQuery,
  useCreateSeasonMutation,
  useEditSeasonMutation,
  useDeleteSeasonMutation,
  useStartSeasonMutation,
  useChangeSeasonEndMutation,
  useCloseSeasonMutation,
  useWithdrawPlayerMutation,
  useRecordWalkoverMutation,
  useReopenFixtureMutation,
} = seasonsApi;

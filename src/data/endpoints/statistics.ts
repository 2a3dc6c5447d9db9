import type {PlayerDetail, Statistics, StatisticsSummary} from '@tramline/domain';
import {api} from '../api';

export const statisticsApi = api.injectEndpoints({
  endpoints: build => ({
    getStatisticsSummary: build.query<StatisticsSummary, void>({
      query: () => ({path: '/me/statistics/summary'}),
      providesTags: ['Match', 'Profile'],
    }),
    getStatistics: build.query<Statistics, void>({
      query: () => ({path: '/me/statistics'}),
      providesTags: ['Match', 'Profile', 'Group'],
    }),
    getPlayerDetail: build.query<PlayerDetail, {groupId: string; profileId: string}>({
      query: ({groupId, profileId}) => ({path: `/groups/${groupId}/members/${profileId}`}),
      providesTags: ['Match', 'Profile', 'Group', 'Season'],
    }),
  }),
});

export const {useGetStatisticsSummaryQuery, useGetStatisticsQuery, useGetPlayerDetailQuery} =
  statisticsApi;

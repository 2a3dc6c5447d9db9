import type {ConfirmMatchRequest, DisputeMatchRequest, List, Match} from '@tramline/domain';
import {api} from '../api';

export const confirmationApi = api.injectEndpoints({
  endpoints: build => ({
    getMatchesToConfirm: build.query<List<Match>, void>({
      query: () => ({path: '/me/matches-to-confirm'}),
      providesTags: ['Match'],
    }),
    confirmMatch: build.mutation<Match, ConfirmMatchRequest & {matchId: string}>({
      query: ({matchId, ...body}) => ({method: 'POST', path: `/matches/${matchId}/confirm`, body}),
      invalidatesTags: ['Match'],
    }),
    disputeMatch: build.mutation<Match, DisputeMatchRequest & {matchId: string}>({
      query: ({matchId, ...body}) => ({method: 'POST', path: `/matches/${matchId}/dispute`, body}),
      invalidatesTags: ['Match'],
    }),
  }),
});

export const {useGetMatchesToConfirmQuery, useConfirmMatchMutation, useDisputeMatchMutation} =
  confirmationApi;

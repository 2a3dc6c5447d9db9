import type {EntryRequest, Group, GroupSummary, Invite, List} from '@tramline/domain';
import {api} from '../api';
import type {MemberKey} from './groups';

type RequestDecision = 'approve' | 'reject';

const entryRequestsApi = api.injectEndpoints({
  endpoints: build => ({
    requestMembership: build.mutation<null, string>({
      query: groupId => ({method: 'POST', path: `/groups/${groupId}/requests`}),
      invalidatesTags: ['Group'],
    }),
    withdrawRequest: build.mutation<null, string>({
      query: groupId => ({method: 'DELETE', path: `/groups/${groupId}/requests`}),
      invalidatesTags: ['Group'],
    }),
    getEntryRequests: build.query<List<EntryRequest>, string>({
      query: groupId => ({path: `/groups/${groupId}/requests`}),
      providesTags: ['Group'],
    }),
    decideRequest: build.mutation<null, MemberKey & {decision: RequestDecision}>({
      query: ({groupId, profileId, decision}) => ({
        method: 'POST',
        path: `/groups/${groupId}/requests/${profileId}/${decision}`,
      }),
      invalidatesTags: ['Group'],
    }),
    // One mutation, so that the app's queries are refetched once and not for each applicant.
    approveRequests: build.mutation<null, MemberKey[]>({
      async queryFn(applicants, _api, _options, sendRequest) {
        for (const {groupId, profileId} of applicants) {
          const path = `/groups/${groupId}/requests/${profileId}/approve`;
          const {error} = await sendRequest({method: 'POST', path});
          if (error && error.code !== 'request_not_pending') {
            return {error};
          }
        }
        return {data: null};
      },
      invalidatesTags: ['Group'],
    }),
    getInvite: build.query<Invite, string>({
      query: groupId => ({path: `/groups/${groupId}/invite`}),
      providesTags: ['Group'],
    }),
    replaceInvite: build.mutation<Invite, string>({
      query: groupId => ({method: 'POST', path: `/groups/${groupId}/invite/replace`}),
      invalidatesTags: ['Group'],
    }),
    getInvitingGroup: build.query<GroupSummary, Invite>({
      query: invite => ({path: '/invites/group', query: invite}),
      providesTags: ['Group'],
    }),
    acceptInvite: build.mutation<Group, Invite>({
      query: body => ({method: 'POST', path: '/invites/accept', body}),
      invalidatesTags: ['Group'],
    }),
  }),
});

export const {
  useRequestMembershipMutation,
  useWithdrawRequestMutation,
  useGetEntryRequestsQuery,
  useDecideRequestMutation,
  useApproveRequestsMutation,
  useGetInviteQuery,
  useReplaceInviteMutation,
  useGetInvitingGroupQuery,
  useAcceptInviteMutation,
} = entryRequestsApi;

import type {
  CreateGroupRequest,
  Group,
  GroupPatch,
  GroupSummary,
  List,
  Match,
  Member,
  MemberPatch,
  Page,
  RankingEntry,
} from '@tramline/domain';
import {api, CURSOR_PAGINATION, type Cursor} from '../api';

export interface MemberKey {
  groupId: string;
  profileId: string;
}

export const groupsApi = api.injectEndpoints({
  endpoints: build => ({
    getGroups: build.query<List<Group>, void>({
      query: () => ({path: '/groups'}),
      providesTags: ['Group'],
    }),
    getGroup: build.query<Group, string>({
      query: groupId => ({path: `/groups/${groupId}`}),
      providesTags: ['Group'],
    }),
    getPublicGroups: build.infiniteQuery<Page<GroupSummary>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg: search, pageParam: cursor}) => ({
        path: '/public-groups',
        query: {search, cursor},
      }),
      providesTags: ['Group'],
    }),
    createGroup: build.mutation<Group, CreateGroupRequest>({
      query: body => ({method: 'POST', path: '/groups', body}),
      invalidatesTags: ['Group'],
    }),
    // Slots and reservations depend on the time zone and the booking rules.
    updateGroup: build.mutation<Group, GroupPatch & {groupId: string}>({
      query: ({groupId, ...body}) => ({method: 'PATCH', path: `/groups/${groupId}`, body}),
      invalidatesTags: ['Group', 'Reservation'],
    }),
    getRanking: build.query<List<RankingEntry>, string>({
      query: groupId => ({path: `/groups/${groupId}/ranking`}),
      providesTags: ['Group', 'Match', 'Profile'],
    }),
    getGroupMatches: build.infiniteQuery<Page<Match>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg: groupId, pageParam: cursor}) => ({
        path: `/groups/${groupId}/matches`,
        query: {cursor},
      }),
      providesTags: ['Group', 'Match', 'Profile'],
    }),
    getMembers: build.query<List<Member>, string>({
      query: groupId => ({path: `/groups/${groupId}/members`}),
      providesTags: ['Group', 'Match', 'Profile'],
    }),
    updateMember: build.mutation<Member, MemberPatch & MemberKey>({
      query: ({groupId, profileId, ...body}) => ({
        method: 'PATCH',
        path: `/groups/${groupId}/members/${profileId}`,
        body,
      }),
      invalidatesTags: ['Group'],
    }),
    // With the user's own id, this leaves the group.
    removeMember: build.mutation<null, MemberKey>({
      query: ({groupId, profileId}) => ({
        method: 'DELETE',
        path: `/groups/${groupId}/members/${profileId}`,
      }),
      invalidatesTags: ['Group', 'Season', 'Reservation'],
    }),
  }),
});

export const {
  useGetGroupsQuery,
  useGetGroupQuery,
  useGetPublicGroupsInfiniteQuery,
  useCreateGroupMutation,
  useUpdateGroupMutation,
  useGetRankingQuery,
  useGetGroupMatchesInfiniteQuery,
  useGetMembersQuery,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
} = groupsApi;

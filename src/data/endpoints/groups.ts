import type {Group, List} from '@tramline/domain';
import {api} from '../api';

export const groupsApi = api.injectEndpoints({
  endpoints: build => ({
    getGroups: build.query<List<Group>, void>({
      query: () => ({path: '/groups'}),
      providesTags: ['Group'],
    }),
  }),
});

export const {useGetGroupsQuery} = groupsApi;

import type {Profile, ProfilePatch} from '@tramline/domain';
import {api} from '../api';

export const profileApi = api.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query<Profile, void>({
      query: () => ({path: '/me'}),
      providesTags: ['Profile', 'Match'],
    }),
    updateProfile: build.mutation<Profile, ProfilePatch>({
      query: body => ({method: 'PATCH', path: '/me', body}),
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const {useGetProfileQuery, useUpdateProfileMutation} = profileApi;

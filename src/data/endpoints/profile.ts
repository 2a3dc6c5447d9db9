import type {Profile, ProfilePatch} from '@tramline/domain';
import type {LocalPhoto} from '@/services/photoPicker';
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
    uploadPhoto: build.mutation<{photoKey: string}, LocalPhoto>({
      query(photo) {
        const formData = new FormData();
        // React Native's FormData takes a file's uri, name and type in place of a Blob.
        formData.append('photo', photo as LocalPhoto & Blob);
        return {method: 'POST', path: '/me/photo', formData};
      },
      invalidatesTags: ['Profile'],
    }),
    removePhoto: build.mutation<null, void>({
      query: () => ({method: 'DELETE', path: '/me/photo'}),
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const {
  useGetProfileQuery,
  useUpdateProfileMutation,
  useUploadPhotoMutation,
  useRemovePhotoMutation,
} = profileApi;

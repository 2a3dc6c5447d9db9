import type {Court, CourtList, CourtPatch, CreateCourtRequest, List, Slot} from '@tramline/domain';
import {api} from '../api';

const courtsApi = api.injectEndpoints({
  endpoints: build => ({
    getCourts: build.query<CourtList, string>({
      query: groupId => ({path: `/groups/${groupId}/courts`}),
      providesTags: ['Court', 'Group'],
    }),
    getSlots: build.query<List<Slot>, {courtId: string; date: string}>({
      query: ({courtId, date}) => ({path: `/courts/${courtId}/slots`, query: {date}}),
      providesTags: ['Court', 'Reservation', 'Group', 'Profile'],
    }),
    createCourt: build.mutation<Court, CreateCourtRequest & {groupId: string}>({
      query: ({groupId, ...body}) => ({method: 'POST', path: `/groups/${groupId}/courts`, body}),
      invalidatesTags: ['Court'],
    }),
    updateCourt: build.mutation<Court, CourtPatch & {courtId: string}>({
      query: ({courtId, ...body}) => ({method: 'PATCH', path: `/courts/${courtId}`, body}),
      invalidatesTags: ['Court', 'Reservation'],
    }),
  }),
});

export const {useGetCourtsQuery, useGetSlotsQuery, useCreateCourtMutation, useUpdateCourtMutation} =
  courtsApi;

import type {
  BlockPeriod,
  CreateBlockRequest,
  CreateReservationRequest,
  List,
  Reservation,
} from '@tramline/domain';
import {api} from '../api';

const RESERVATION_TAGS = ['Reservation', 'Court', 'Group', 'Profile'] as const;

export const reservationsApi = api.injectEndpoints({
  endpoints: build => ({
    getOwnReservations: build.query<List<Reservation>, void>({
      query: () => ({path: '/me/reservations'}),
      providesTags: RESERVATION_TAGS,
    }),
    getReservation: build.query<Reservation, string>({
      query: reservationId => ({path: `/reservations/${reservationId}`}),
      providesTags: RESERVATION_TAGS,
    }),
    getCourtReservations: build.query<List<Reservation>, string>({
      query: courtId => ({path: `/courts/${courtId}/reservations`}),
      providesTags: RESERVATION_TAGS,
    }),
    getBlockConflicts: build.query<List<Reservation>, BlockPeriod & {courtId: string}>({
      query: ({courtId, ...query}) => ({path: `/courts/${courtId}/block-conflicts`, query}),
    }),
    // A refusal invalidates the tag too, which refreshes a day whose slot was taken meanwhile.
    createReservation: build.mutation<Reservation, CreateReservationRequest>({
      query: body => ({method: 'POST', path: '/reservations', body}),
      invalidatesTags: ['Reservation'],
    }),
    cancelReservation: build.mutation<Reservation, string>({
      query: reservationId => ({method: 'POST', path: `/reservations/${reservationId}/cancel`}),
      invalidatesTags: ['Reservation'],
    }),
    createBlock: build.mutation<Reservation, CreateBlockRequest & {courtId: string}>({
      query: ({courtId, ...body}) => ({method: 'POST', path: `/courts/${courtId}/blocks`, body}),
      invalidatesTags: ['Reservation'],
    }),
  }),
});

export const {
  useGetOwnReservationsQuery,
  useGetReservationQuery,
  useGetCourtReservationsQuery,
  useLazyGetBlockConflictsQuery,
  useCreateReservationMutation,
  useCancelReservationMutation,
  useCreateBlockMutation,
} = reservationsApi;

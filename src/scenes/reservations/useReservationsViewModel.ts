import type {List, Reservation} from '@tramline/domain';
import {useGetOwnReservationsQuery} from '@/data/endpoints/reservations';
import {useOfflineData} from '@/data/hooks';
import {useAppNavigation} from '../routes';
import {useQueryState, type QueryState} from '../shared/useQueryState';
import {useCurrentTime} from './useCurrentTime';
import {useOwnReservations, type OwnReservations} from './useOwnReservations';
import {useReservationScores, type ReservationScores} from './useReservationScores';

export interface ReservationsViewModel extends OwnReservations, ReservationScores {
  listState: QueryState<List<Reservation>>;
  now: Date;
  openReservation: (reservation: Reservation) => void;
  goBack: () => void;
}

export function useReservationsViewModel(): ReservationsViewModel {
  const navigation = useAppNavigation();
  const now = useCurrentTime();

  return {
    ...useOwnReservations(now),
    ...useReservationScores(),
    listState: useQueryState(useGetOwnReservationsQuery(), useOfflineData('getOwnReservations')),
    now,
    openReservation: ({id}) => navigation.navigate('ReservationDetail', {reservationId: id}),
    goBack: navigation.goBack,
  };
}

import type {Reservation} from '@tramline/domain';
import {useOfflineData} from '@/data/hooks';

export interface OwnReservations {
  /** Soonest first, including one in progress. */
  upcoming: Reservation[];
  /** Latest first. */
  finished: Reservation[];
}

/** The bookings that the user holds or is linked to, as last stored on the phone. */
export function useOwnReservations(now: Date): OwnReservations {
  const reservations = useOfflineData('getOwnReservations')?.items ?? [];
  return {
    upcoming: reservations.filter(({endsAt}) => new Date(endsAt) > now),
    finished: reservations.filter(({endsAt}) => new Date(endsAt) <= now).reverse(),
  };
}

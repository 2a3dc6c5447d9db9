import {parsePeriod, type Reservation} from '@tramline/domain';

export type ReservationPhase = 'upcoming' | 'inProgress' | 'finished' | 'cancelled';

export function getReservationKind({
  blockReason,
}: Pick<Reservation, 'blockReason'>): 'booking' | 'block' {
  return blockReason === null ? 'booking' : 'block';
}

export function getReservationPhase(reservation: Reservation, now: Date): ReservationPhase {
  if (reservation.status === 'cancelled') {
    return 'cancelled';
  }
  const {startsAt, endsAt} = parsePeriod(reservation);
  if (now < startsAt) {
    return 'upcoming';
  }
  return now < endsAt ? 'inProgress' : 'finished';
}

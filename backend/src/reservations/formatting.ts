import {listParticipants, type Reservation} from '@tramline/domain';
import {formatInstant, formatPeriod} from '../courts/groupTime';
import type {NotificationDraft} from '../notifications/queries';
import type {ReservationRow} from './queries';

export function formatReservation(
  {timeZone, cancelCutoffHours, ...row}: ReservationRow,
  now: Date,
): Reservation {
  return {
    ...row,
    ...formatPeriod(row, {timeZone, cancelCutoffHours}),
    groupNow: formatInstant(now, timeZone),
  };
}

/** Addresses the booker and the linked players. A block has no recipients. */
export function buildReservationNotifications(
  type: 'reservation_player_added' | 'reservation_cancelled',
  row: ReservationRow,
): NotificationDraft[] {
  const startsAt = formatInstant(row.startsAt, row.timeZone);
  const event = {type, reservationId: row.id, courtName: row.courtName, startsAt};
  return listParticipants(row).map(player => ({recipientId: player.profileId, event}));
}

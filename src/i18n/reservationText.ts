import {
  getFirstName,
  type BookingRules,
  type Court,
  type Player,
  type Reservation,
  type Surface,
} from '@tramline/domain';
import {translate} from '.';
import {computeGroupWallClock, formatDateTimeRange} from './groupTime';

const MINUTES_PER_HOUR = 60;

/** `30 min`, `1 hour` or `1 h 30`. */
export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;
  if (minutes === 0) {
    return translate('agenda.hours', {count: hours});
  }
  return translate(hours === 0 ? 'agenda.minutes' : 'agenda.hoursAndMinutes', {hours, minutes});
}

/** `Court 2 · Clay` */
export function formatCourtLabel(courtName: string, surface: Surface): string {
  return `${courtName} · ${translate(`courts.surfaces.${surface}`)}`;
}

export function formatOpeningHours({openingTime, closingTime}: Court): string {
  return `${openingTime}–${closingTime}`;
}

/** Appends ` · with Eva, Tom` to `text`, unless `players` is empty. */
export function appendPlayerNames(text: string, players: Player[]): string {
  const names = players.map(player => getFirstName(player.displayName)).join(', ');
  return names ? `${text} · ${translate('agenda.withPlayers', {names})}` : text;
}

export function formatReservationTime(reservation: Reservation, now: Date): string {
  return formatDateTimeRange(reservation, computeGroupWallClock(reservation.groupNow, now).date);
}

/** `Up to 1 h 30 · 2 bookings each` */
export function describeBookingLimits({
  maxBookingMinutes,
  maxActiveBookings,
}: BookingRules): string {
  return translate('courts.rules.limits', {
    duration: formatDuration(maxBookingMinutes),
    count: maxActiveBookings,
  });
}

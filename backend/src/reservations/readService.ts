import {isParticipant, MAX_LISTED_RESERVATION_COUNT, type Reservation} from '@tramline/domain';
import moment from 'moment';
import type {Context} from '../context';
import {requireCourt, requireCourtManager, type CourtCaller} from '../courts/accessService';
import {requireMembership} from '../groups/accessService';
import {formatReservation} from './formatting';
import {findCourtReservations, findPlayerBookings} from './queries';
import {requireReservation, type ReservationCaller} from './storageService';

/** A finished booking stays listed this long, so that its score can be added. */
const FINISHED_BOOKING_DAYS = 7;
/** Bounds the list that the phone keeps offline. */
const MAX_OWN_BOOKING_COUNT = 100;

export async function getReservation(
  {database, clock}: Context,
  {reservationId, profileId}: ReservationCaller,
): Promise<Reservation> {
  const row = await requireReservation(database, reservationId);
  if (!isParticipant(row, profileId)) {
    await requireMembership(database, {groupId: row.groupId, profileId});
  }
  return formatReservation(row, clock.getNow());
}

export async function listOwnBookings(
  {database, clock}: Context,
  profileId: string,
): Promise<Reservation[]> {
  const now = clock.getNow();
  const rows = await findPlayerBookings(database, profileId, {
    endsAfter: moment.utc(now).subtract(FINISHED_BOOKING_DAYS, 'days').toDate(),
    rowCount: MAX_OWN_BOOKING_COUNT,
  });
  return rows.map(row => formatReservation(row, now));
}

export async function listCourtReservations(
  {database, clock}: Context,
  {courtId, profileId}: CourtCaller,
): Promise<Reservation[]> {
  await requireCourtManager(database, await requireCourt(database, courtId), profileId);
  const now = clock.getNow();
  const period = {startsAt: now, endsAt: null};
  const rows = await findCourtReservations(database, courtId, period, MAX_LISTED_RESERVATION_COUNT);
  return rows.map(row => formatReservation(row, now));
}

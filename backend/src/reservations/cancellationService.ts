import {
  hasPermission,
  isBooker,
  isFutureBooking,
  validateCancellation,
  type CancellationCause,
  type Reservation,
} from '@tramline/domain';
import type {Context} from '../context';
import {lockAgenda} from '../courts/accessService';
import type {Queryable} from '../database/database';
import {requireMembership} from '../groups/accessService';
import type {MembershipEnd} from '../groups/membershipEnd';
import {assertNoViolations, HttpError} from '../http/errors';
import {insertNotifications, type NotificationSource} from '../notifications/queries';
import {buildReservationNotifications, formatReservation} from './formatting';
import {findCourtReservations, findFutureMemberBookings, type ReservationRow} from './queries';
import {requireReservation, type ReservationCaller} from './storageService';
import {unlinkPlayerFromFutureBookings, updateCancelledReservations} from './writeQueries';

/** Cancels `rows` and notifies their participants. The transaction must hold the agenda lock. */
export async function applyCancellation(
  transaction: Queryable,
  rows: ReservationRow[],
  cause: CancellationCause,
  source: NotificationSource,
): Promise<void> {
  const reservationIds = rows.map(row => row.id);
  const drafts = rows.flatMap(row => buildReservationNotifications('reservation_cancelled', row));
  await updateCancelledReservations(transaction, reservationIds, cause);
  await insertNotifications(transaction, source, drafts);
}

export function cancelReservation(
  {database, clock}: Context,
  {reservationId, profileId}: ReservationCaller,
): Promise<Reservation> {
  return database.runTransaction(async transaction => {
    const {groupId} = await requireReservation(transaction, reservationId);
    await lockAgenda(transaction, groupId);
    const row = await requireReservation(transaction, reservationId);
    const group = await requireMembership(transaction, {groupId, profileId});
    const isCourtManager = hasPermission(group, 'manage_courts');
    if (!isBooker(row, profileId) && !isCourtManager) {
      const message = `caller is not the booker of reservation ${reservationId} and lacks manage_courts`;
      throw new HttpError(403, 'forbidden', message);
    }

    const now = clock.getNow();
    const reservation = formatReservation(row, now);
    if (reservation.status === 'cancelled') {
      return reservation;
    }
    assertNoViolations(validateCancellation(reservation, {isCourtManager, now}));
    const cause = isBooker(row, profileId) ? 'booker' : 'manager';
    await applyCancellation(transaction, [row], cause, {actorId: profileId, groupId, now});
    return {...reservation, status: 'cancelled', cancellationCause: cause};
  });
}

/** The transaction must hold the agenda lock. */
export async function cancelFutureCourtBookings(
  transaction: Queryable,
  courtId: string,
  source: NotificationSource,
): Promise<void> {
  const {now} = source;
  const period = {startsAt: now, endsAt: null};
  const rows = await findCourtReservations(transaction, courtId, period, null);
  const bookings = rows.filter(row => isFutureBooking(row, now));
  await applyCancellation(transaction, bookings, 'court_deactivated', source);
}

/** Cancels the member's future bookings, and unlinks the member from those of others. */
export async function cancelFormerMemberReservations(
  transaction: Queryable,
  membershipEnd: MembershipEnd,
): Promise<void> {
  // A parallel booking either commits before this lock, or finds the membership ended after it.
  await lockAgenda(transaction, membershipEnd.groupId);
  const bookings = await findFutureMemberBookings(transaction, membershipEnd, membershipEnd.now);
  await applyCancellation(transaction, bookings, 'membership_ended', membershipEnd);
  await unlinkPlayerFromFutureBookings(transaction, membershipEnd, membershipEnd.now);
}

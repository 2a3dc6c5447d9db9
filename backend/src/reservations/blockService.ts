import {
  MAX_LISTED_RESERVATION_COUNT,
  validateBlockLength,
  validateBlockTiming,
  type BlockPeriod,
  type CreateBlockRequest,
  type Period,
  type Reservation,
} from '@tramline/domain';
import type {Context} from '../context';
import {
  lockCourt,
  requireCourt,
  requireCourtManager,
  type CourtCaller,
} from '../courts/accessService';
import {computeRemainingBlockPeriod} from '../courts/groupTime';
import type {Queryable} from '../database/database';
import {assertNoViolations, HttpError} from '../http/errors';
import {applyCancellation} from './cancellationService';
import {formatReservation} from './formatting';
import {findCourtReservations, type ReservationRow} from './queries';
import {findRepeatedReservation, storeReservation} from './storageService';

function requireValidPeriod(block: BlockPeriod, timeZone: string, now: Date): Period {
  assertNoViolations(validateBlockLength(block));
  const period = computeRemainingBlockPeriod(block, timeZone, now);
  assertNoViolations(validateBlockTiming(period, now));
  return period;
}

/** Throws if the period overlaps another block, which a new block does not replace. */
async function findBookingsUnderBlock(
  database: Queryable,
  courtId: string,
  period: Period,
): Promise<ReservationRow[]> {
  const rowCount = MAX_LISTED_RESERVATION_COUNT + 1;
  const rows = await findCourtReservations(database, courtId, period, rowCount);
  const otherBlock = rows.find(row => row.blockReason !== null);
  if (otherBlock) {
    throw new HttpError(409, 'block_overlap', `period overlaps block ${otherBlock.id}`);
  }
  if (rows.length > MAX_LISTED_RESERVATION_COUNT) {
    const message = `period overlaps more than ${MAX_LISTED_RESERVATION_COUNT} bookings`;
    throw new HttpError(422, 'block_conflict_limit_exceeded', message);
  }
  return rows;
}

export async function listBlockConflicts(
  {database, clock}: Context,
  {courtId, profileId}: CourtCaller,
  block: BlockPeriod,
): Promise<Reservation[]> {
  const court = await requireCourt(database, courtId);
  const {timeZone} = await requireCourtManager(database, court, profileId);
  const now = clock.getNow();
  const period = requireValidPeriod(block, timeZone, now);
  const bookings = await findBookingsUnderBlock(database, courtId, period);
  return bookings.map(row => formatReservation(row, now));
}

export function createBlock(
  {database, clock}: Context,
  {courtId, profileId}: CourtCaller,
  {id, reason, cancelReservationIds, ...block}: CreateBlockRequest,
): Promise<{reservation: Reservation; isNew: boolean}> {
  return database.runTransaction(async transaction => {
    const court = await lockCourt(transaction, courtId);
    const {id: groupId, timeZone} = await requireCourtManager(transaction, court, profileId);
    const now = clock.getNow();
    const storedRow = await findRepeatedReservation(transaction, {reservationId: id, profileId});
    if (storedRow) {
      return {reservation: formatReservation(storedRow, now), isNew: false};
    }

    const period = requireValidPeriod(block, timeZone, now);
    const bookings = await findBookingsUnderBlock(transaction, courtId, period);
    const unlistedBooking = bookings.find(booking => !cancelReservationIds.includes(booking.id));
    if (unlistedBooking) {
      const message = `cancelReservationIds lacks overlapping reservation ${unlistedBooking.id}`;
      throw new HttpError(409, 'block_conflicts_changed', message);
    }

    await applyCancellation(transaction, bookings, 'block', {actorId: profileId, groupId, now});
    const record = {...period, id, courtId, bookerId: profileId, blockReason: reason};
    const row = await storeReservation(transaction, {...record, playerIds: [], fixtureId: null});
    return {reservation: formatReservation(row, now), isNew: true};
  });
}

import type {Queryable} from '../database/database';
import {isConstraintViolation} from '../database/errors';
import {createNotFoundError, HttpError} from '../http/errors';
import {findReservationById, type ReservationRow} from './queries';
import {insertReservation, type ReservationRecord} from './writeQueries';

export interface ReservationCaller {
  reservationId: string;
  profileId: string;
}

function createIdTakenError(reservationId: string): HttpError {
  return new HttpError(409, 'reservation_id_taken', `id ${reservationId} is already in use`);
}

export async function requireReservation(
  database: Queryable,
  reservationId: string,
): Promise<ReservationRow> {
  const row = await findReservationById(database, reservationId);
  if (!row) {
    throw createNotFoundError('reservation', reservationId);
  }
  return row;
}

/** Returns the reservation that the caller's earlier request stored under the same id. */
export async function findRepeatedReservation(
  transaction: Queryable,
  {reservationId, profileId}: ReservationCaller,
): Promise<ReservationRow | undefined> {
  const row = await findReservationById(transaction, reservationId);
  if (row && row.bookedBy.profileId !== profileId) {
    throw createIdTakenError(reservationId);
  }
  return row;
}

export async function storeReservation(
  transaction: Queryable,
  record: ReservationRecord,
): Promise<ReservationRow> {
  try {
    await insertReservation(transaction, record);
  } catch (error) {
    // A parallel request in another group, under another agenda lock, can take the id.
    throw isConstraintViolation(error, 'reservations_pkey') ? createIdTakenError(record.id) : error;
  }
  return requireReservation(transaction, record.id);
}

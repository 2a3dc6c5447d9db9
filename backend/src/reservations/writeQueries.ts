import type {CancellationCause, Period} from '@tramline/domain';
import type {Queryable} from '../database/database';
import type {MembershipKey} from '../groups/queries';

export interface ReservationRecord extends Period {
  id: string;
  courtId: string;
  bookerId: string;
  playerIds: string[];
  fixtureId: string | null;
  blockReason: string | null;
}

export async function insertReservation(
  transaction: Queryable,
  {id, courtId, startsAt, endsAt, bookerId, playerIds, fixtureId, blockReason}: ReservationRecord,
): Promise<void> {
  await transaction.query(
    `INSERT INTO reservations
       (id, court_id, starts_at, ends_at, booked_by, player_ids, fixture_id, block_reason)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [id, courtId, startsAt, endsAt, bookerId, playerIds, fixtureId, blockReason],
  );
}

export async function updateCancelledReservations(
  transaction: Queryable,
  reservationIds: string[],
  cause: CancellationCause,
): Promise<void> {
  await transaction.query(
    `UPDATE reservations SET status = 'cancelled', cancellation_cause = $2 WHERE id = ANY ($1)`,
    [reservationIds, cause],
  );
}

export async function unlinkPlayerFromFutureBookings(
  transaction: Queryable,
  {groupId, profileId}: MembershipKey,
  now: Date,
): Promise<void> {
  await transaction.query(
    `UPDATE reservations SET player_ids = array_remove(player_ids, $2::uuid)
     FROM courts
     WHERE courts.id = court_id AND group_id = $1 AND player_ids @> ARRAY[$2::uuid]
       AND starts_at >= $3 AND status = 'active'`,
    [groupId, profileId, now],
  );
}

import type {Period, Reservation, SlotReservation} from '@tramline/domain';
import type {GroupTimeSettings} from '../courts/groupTime';
import type {Queryable} from '../database/database';
import type {MembershipKey} from '../groups/queries';
import {DISPLAY_NAME_SQL} from '../profiles/playerSql';

export type SlotReservationRow = Omit<SlotReservation, keyof Period> & Period;

export type ReservationRow = Omit<Reservation, keyof Period | 'cancellableUntil' | 'groupNow'> &
  Period &
  GroupTimeSettings;

// A player who has left the group shows as a name only.
const PLAYER_SQL = `
  SELECT json_build_object(
    'profileId', profiles.id,
    'displayName', ${DISPLAY_NAME_SQL},
    'photoKey', CASE WHEN memberships.status = 'active' THEN photo_key END,
    'level', CASE WHEN memberships.status = 'active' THEN level END)
  FROM profiles
  LEFT JOIN memberships ON memberships.group_id = courts.group_id AND profile_id = profiles.id`;

const SLOT_RESERVATION_COLUMNS_SQL = `
  reservations.id, starts_at AS "startsAt", ends_at AS "endsAt", fixture_id AS "fixtureId",
  block_reason AS "blockReason",
  (${PLAYER_SQL} WHERE profiles.id = booked_by) AS "bookedBy",
  to_json(ARRAY(
    SELECT (${PLAYER_SQL} WHERE profiles.id = player_id) FROM unnest(player_ids) AS player_id
  )) AS players`;

const RESERVATIONS_SQL = `
  SELECT ${SLOT_RESERVATION_COLUMNS_SQL}, status, cancellation_cause AS "cancellationCause",
    court_id AS "courtId", courts.name AS "courtName", surface, group_id AS "groupId",
    groups.name AS "groupName", time_zone AS "timeZone", cancel_cutoff_hours AS "cancelCutoffHours"
  FROM reservations JOIN courts ON courts.id = court_id JOIN groups ON groups.id = group_id`;

// Matches the index of the exclusion constraint. A null bound is unlimited.
const OVERLAPS_PERIOD_SQL = `
  court_id = $1 AND status = 'active' AND tstzrange(starts_at, ends_at) && tstzrange($2, $3)`;

const IS_ACTIVE_BOOKING_SQL = `status = 'active' AND block_reason IS NULL`;

export async function findReservationById(
  database: Queryable,
  reservationId: string,
): Promise<ReservationRow | undefined> {
  const [row] = await database.query<ReservationRow>(
    `${RESERVATIONS_SQL} WHERE reservations.id = $1`,
    [reservationId],
  );
  return row;
}

export function findSlotReservations(
  database: Queryable,
  courtId: string,
  {startsAt, endsAt}: Period,
): Promise<SlotReservationRow[]> {
  return database.query<SlotReservationRow>(
    `SELECT ${SLOT_RESERVATION_COLUMNS_SQL}
     FROM reservations JOIN courts ON courts.id = court_id
     WHERE ${OVERLAPS_PERIOD_SQL}`,
    [courtId, startsAt, endsAt],
  );
}

/** Returns the active bookings and blocks that overlap the period; all of them if `rowCount` is null. */
export function findCourtReservations(
  database: Queryable,
  courtId: string,
  {startsAt, endsAt}: {startsAt: Date; endsAt: Date | null},
  rowCount: number | null,
): Promise<ReservationRow[]> {
  return database.query<ReservationRow>(
    `${RESERVATIONS_SQL} WHERE ${OVERLAPS_PERIOD_SQL} ORDER BY starts_at LIMIT $4`,
    [courtId, startsAt, endsAt, rowCount],
  );
}

/** Returns the bookings that the profile holds or is linked to, in any group. */
export function findPlayerBookings(
  database: Queryable,
  profileId: string,
  {endsAfter, rowCount}: {endsAfter: Date; rowCount: number},
): Promise<ReservationRow[]> {
  return database.query<ReservationRow>(
    `${RESERVATIONS_SQL}
     WHERE (booked_by = $1 OR player_ids @> ARRAY[$1::uuid]) AND ends_at > $2
       AND ${IS_ACTIVE_BOOKING_SQL}
     ORDER BY starts_at, reservations.id LIMIT $3`,
    [profileId, endsAfter, rowCount],
  );
}

export function findFutureMemberBookings(
  database: Queryable,
  {groupId, profileId}: MembershipKey,
  now: Date,
): Promise<ReservationRow[]> {
  return database.query<ReservationRow>(
    `${RESERVATIONS_SQL}
     WHERE group_id = $1 AND booked_by = $2 AND starts_at >= $3 AND ${IS_ACTIVE_BOOKING_SQL}`,
    [groupId, profileId, now],
  );
}

export async function countActiveBookings(
  database: Queryable,
  {groupId, profileId}: MembershipKey,
  now: Date,
): Promise<number> {
  const [row] = await database.query<{count: number}>(
    `SELECT count(*) FROM reservations JOIN courts ON courts.id = court_id
     WHERE group_id = $1 AND booked_by = $2 AND ends_at > $3 AND ${IS_ACTIVE_BOOKING_SQL}`,
    [groupId, profileId, now],
  );
  return row!.count;
}

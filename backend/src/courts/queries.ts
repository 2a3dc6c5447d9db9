import type {Court, CourtInput} from '@tramline/domain';
import type {Queryable} from '../database/database';

const COURT_COLUMNS_SQL = `
  id, group_id AS "groupId", name, surface, active, slot_minutes AS "slotMinutes",
  to_char(opening_time, 'HH24:MI') AS "openingTime",
  to_char(closing_time, 'HH24:MI') AS "closingTime"`;

export async function findCourtById(
  database: Queryable,
  courtId: string,
): Promise<Court | undefined> {
  const [court] = await database.query<Court>(
    `SELECT ${COURT_COLUMNS_SQL} FROM courts WHERE id = $1`,
    [courtId],
  );
  return court;
}

export function findCourtsByGroup(database: Queryable, groupId: string): Promise<Court[]> {
  return database.query<Court>(
    `SELECT ${COURT_COLUMNS_SQL} FROM courts WHERE group_id = $1 ORDER BY creation_order`,
    [groupId],
  );
}

/** Returns undefined, and changes nothing, if the id is taken. */
export async function insertCourt(
  transaction: Queryable,
  groupId: string,
  {id, name, surface, openingTime, closingTime, slotMinutes}: CourtInput & {id: string},
): Promise<Court | undefined> {
  const [court] = await transaction.query<Court>(
    `INSERT INTO courts (id, group_id, name, surface, opening_time, closing_time, slot_minutes)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING
     RETURNING ${COURT_COLUMNS_SQL}`,
    [id, groupId, name, surface, openingTime, closingTime, slotMinutes],
  );
  return court!;
}

export async function updateCourt(
  transaction: Queryable,
  {id, name, surface, openingTime, closingTime, slotMinutes, active}: Court,
): Promise<void> {
  await transaction.query(
    `UPDATE courts
     SET name = $2, surface = $3, opening_time = $4, closing_time = $5, slot_minutes = $6, active = $7
     WHERE id = $1`,
    [id, name, surface, openingTime, closingTime, slotMinutes, active],
  );
}

import {getDivisionName, type CurrentDivision, type OpenFixture} from '@tramline/domain';
import type {Queryable} from '../database/database';
import type {MembershipKey} from '../groups/queries';
import {PLAYER_COLUMNS_SQL} from '../profiles/playerSql';
import {FIXTURE_SUMMARY_COLUMNS_SQL} from './fixtureQueries';

const MAX_LISTED_DIVISION_COUNT = 50;

const ACTIVE_ENTRIES_SQL = `
  SELECT season_id, division_rank FROM division_entries JOIN seasons ON seasons.id = season_id
  WHERE profile_id = $1 AND NOT is_withdrawn AND status = 'active'
  ORDER BY ends_on, season_id LIMIT ${MAX_LISTED_DIVISION_COUNT}`;

export interface ActiveEntry {
  seasonId: string;
  divisionRank: number;
}

/** Returns the member's division in the active season, or else the one that the last season moved them to. */
export async function findCurrentDivision(
  database: Queryable,
  {groupId, profileId}: MembershipKey,
): Promise<CurrentDivision | null> {
  const [entry] = await database.query<{rank: number}>(
    `SELECT coalesce(next_division_rank, division_rank) AS rank FROM division_entries
     WHERE profile_id = $2 AND NOT is_withdrawn AND season_id = (
       SELECT id FROM seasons WHERE group_id = $1 AND start_order IS NOT NULL
       ORDER BY start_order DESC LIMIT 1)`,
    [groupId, profileId],
  );
  return entry ? {rank: entry.rank, name: getDivisionName(entry.rank)} : null;
}

/** Returns the profile's divisions in active seasons, in the order in which those end. */
export function findActiveEntries(database: Queryable, profileId: string): Promise<ActiveEntry[]> {
  return database.query<ActiveEntry>(
    `SELECT season_id AS "seasonId", division_rank AS "divisionRank" FROM (${ACTIVE_ENTRIES_SQL}) AS entry`,
    [profileId],
  );
}

/** Returns each season's fixtures in their suggested order of play. */
export function findOpenFixtures(database: Queryable, profileId: string): Promise<OpenFixture[]> {
  return database.query<OpenFixture>(
    `SELECT ${FIXTURE_SUMMARY_COLUMNS_SQL}, to_json(opponent) AS opponent
     FROM (${ACTIVE_ENTRIES_SQL}) AS entry
     JOIN seasons ON seasons.id = season_id
     JOIN fixtures USING (season_id, division_rank)
     CROSS JOIN LATERAL (
       SELECT ${PLAYER_COLUMNS_SQL} FROM profiles
       WHERE profiles.id = CASE $1 WHEN player1_id THEN player2_id ELSE player1_id END
     ) AS opponent
     WHERE $1 IN (player1_id, player2_id) AND walkover_winner_id IS NULL
       AND NOT EXISTS (SELECT FROM matches WHERE fixture_id = fixtures.id)
     ORDER BY ends_on, seasons.id, round`,
    [profileId],
  );
}

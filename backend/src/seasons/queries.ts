import {buildSeason, type Season, type SeasonRecord, type SeasonSummary} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {DISPLAY_NAME_SQL} from '../profiles/playerSql';
import {findFixtureRecords} from './fixtureQueries';

const MAX_LISTED_SEASON_COUNT = 200;

const SUMMARY_COLUMNS_SQL = `
  id, group_id AS "groupId", status, name, starts_on AS "startsOn", ends_on AS "endsOn",
  division_count AS "divisionCount", players_per_division AS "playersPerDivision",
  win_points AS "winPoints", loss_points AS "lossPoints", walkover_points AS "walkoverPoints",
  promotion_count AS "promotionCount", relegation_count AS "relegationCount"`;

// A player who has left the group shows as a name only.
const ENTRIES_SQL = `
  SELECT division_rank AS "divisionRank", seed, is_withdrawn AS "isWithdrawn",
    json_build_object(
      'profileId', profiles.id,
      'displayName', ${DISPLAY_NAME_SQL},
      'photoKey', CASE WHEN memberships.status = 'active' THEN profiles.photo_key END,
      'level', CASE WHEN memberships.status = 'active' THEN profiles.level END
    ) AS player
  FROM division_entries
  JOIN profiles ON profiles.id = division_entries.profile_id
  LEFT JOIN memberships
    ON memberships.group_id = seasons.group_id AND memberships.profile_id = profiles.id
  WHERE season_id = seasons.id`;

/** With `divisionRank`, only that division has its fixtures, and so its true standings. */
export async function findSeasonById(
  database: Queryable,
  seasonId: string,
  divisionRank?: number,
): Promise<Season | undefined> {
  // The fixtures are read first: once they exist, the entries that they refer to cannot be removed.
  const fixtures = await findFixtureRecords(database, seasonId, divisionRank);
  const [season] = await database.query<Omit<SeasonRecord, 'fixtures'>>(
    `SELECT ${SUMMARY_COLUMNS_SQL},
       (SELECT coalesce(json_agg(entry), '[]') FROM (${ENTRIES_SQL}) AS entry) AS entries
     FROM seasons WHERE id = $1`,
    [seasonId],
  );
  return season && buildSeason({...season, fixtures});
}

export async function findSeasonSummary(
  database: Queryable,
  seasonId: string,
): Promise<SeasonSummary | undefined> {
  const [summary] = await database.query<SeasonSummary>(
    `SELECT ${SUMMARY_COLUMNS_SQL} FROM seasons WHERE id = $1`,
    [seasonId],
  );
  return summary;
}

/** Returns the drafts, then the started seasons from the newest. */
export function findSeasonsByGroup(database: Queryable, groupId: string): Promise<SeasonSummary[]> {
  return database.query<SeasonSummary>(
    `SELECT ${SUMMARY_COLUMNS_SQL} FROM seasons WHERE group_id = $1
     ORDER BY start_order DESC NULLS FIRST, starts_on DESC, id LIMIT $2`,
    [groupId, MAX_LISTED_SEASON_COUNT],
  );
}

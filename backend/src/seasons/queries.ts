import {buildSeason, type Season, type SeasonRecord, type SeasonSummary} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {DISPLAY_NAME_SQL} from '../profiles/playerSql';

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

const FIXTURE_MATCH_SQL = `
  SELECT matches.id, version, matches.status, created_by AS "createdBy", scoring, sets,
    retired_side AS "retiredSide", winner_side AS "winnerSide",
    (SELECT side FROM match_players
     WHERE match_id = matches.id AND player_key = player1_id::text) AS "player1Side"
  FROM matches WHERE fixture_id = fixtures.id`;

const FIXTURES_SQL = `
  SELECT fixtures.id, division_rank AS "divisionRank", round, player1_id AS "player1Id",
    player2_id AS "player2Id", walkover_winner_id AS "walkoverWinnerId",
    (SELECT to_json(match) FROM (${FIXTURE_MATCH_SQL}) AS match) AS match
  FROM fixtures WHERE season_id = seasons.id
  ORDER BY round, player1_id`;

/** One statement reads the season, its entries and its fixtures, so that they agree. */
export async function findSeasonById(
  database: Queryable,
  seasonId: string,
): Promise<Season | undefined> {
  const [record] = await database.query<SeasonRecord>(
    `SELECT ${SUMMARY_COLUMNS_SQL},
       (SELECT coalesce(json_agg(entry), '[]') FROM (${ENTRIES_SQL}) AS entry) AS entries,
       (SELECT coalesce(json_agg(fixture), '[]') FROM (${FIXTURES_SQL}) AS fixture) AS fixtures
     FROM seasons WHERE id = $1`,
    [seasonId],
  );
  return record && buildSeason(record);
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

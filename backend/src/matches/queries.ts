import type {Match} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {buildLevelBeforeSql} from '../levels/levelSql';
import {DISPLAY_NAME_SQL} from '../profiles/playerSql';

// A player who was deleted, or has left the match's group, shows as a name only.
export const MATCH_PLAYER_TABLES_SQL = `
  match_players
  LEFT JOIN profiles ON profiles.id = match_players.profile_id
  LEFT JOIN memberships
    ON memberships.group_id = match_players.group_id AND memberships.profile_id = profiles.id
  CROSS JOIN LATERAL (
    SELECT profiles.deleted_at IS NULL
      AND (match_players.group_id IS NULL OR memberships.status = 'active')
  ) AS visibility (is_visible)`;

/** The columns of a `Player`, for a query that selects from `MATCH_PLAYER_TABLES_SQL`. */
export const MATCH_PLAYER_COLUMNS_SQL = `
  profiles.id AS "profileId", coalesce(guest_name, ${DISPLAY_NAME_SQL}) AS "displayName",
  CASE WHEN is_visible THEN profiles.photo_key END AS "photoKey",
  CASE WHEN is_visible THEN profiles.level END AS level`;

const LEVEL_BEFORE_SQL = buildLevelBeforeSql('(matches.played_on, matches.arrival_order)');

const PLAYERS_SQL = `
  SELECT json_agg(player) FROM (
    SELECT side, ${MATCH_PLAYER_COLUMNS_SQL},
      CASE WHEN is_visible AND NOT has_guest
        THEN coalesce(level_before, ${LEVEL_BEFORE_SQL}) END AS "levelBefore",
      CASE WHEN is_visible THEN level_after END AS "levelAfter",
      CASE WHEN is_visible THEN level_gap END AS "levelGap"
    FROM ${MATCH_PLAYER_TABLES_SQL}
    LEFT JOIN level_changes
      ON level_changes.match_id = matches.id AND level_changes.profile_id = profiles.id
    WHERE match_players.match_id = matches.id
    ORDER BY player_index
  ) player`;

/** The columns of a `Match`, for a query that selects from `matches`. */
export const MATCH_COLUMNS_SQL = `
  matches.id, matches.version, matches.arrival_order AS "arrivalOrder",
  matches.created_by AS "createdBy", matches.group_id AS "groupId",
  (SELECT name FROM groups WHERE groups.id = matches.group_id) AS "groupName",
  matches.fixture_id AS "fixtureId", matches.format, matches.scoring,
  matches.played_on AS "playedOn", matches.sets, matches.retired_side AS "retiredSide",
  matches.winner_side AS "winnerSide", matches.status,
  to_json(matches.review_ends_at) AS "reviewEndsAt", matches.dispute_reason AS "disputeReason",
  matches.was_ever_disputed AS "wasEverDisputed", (${PLAYERS_SQL}) AS players`;

export async function findMatchById(
  database: Queryable,
  matchId: string,
): Promise<Match | undefined> {
  const [match] = await database.query<Match>(
    `SELECT ${MATCH_COLUMNS_SQL} FROM matches WHERE id = $1`,
    [matchId],
  );
  return match;
}

export async function isMatchDeleted(database: Queryable, matchId: string): Promise<boolean> {
  const rows = await database.query('SELECT id FROM deleted_matches WHERE id = $1', [matchId]);
  return rows.length > 0;
}

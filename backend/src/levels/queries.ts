import type {LevelChange, MatchOrderKey, RatedResult} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {buildLevelBeforeSql} from './levelSql';

const RESULT_COLUMNS_SQL = `
  is_winner AS "isWinner", level_before AS "levelBefore", level_after AS "levelAfter",
  level_gap AS "levelGap"`;

export interface LevelChangeRow extends LevelChange {
  matchId: string;
  profileId: string;
}

export interface RatedMatch extends MatchOrderKey {
  id: string;
  players: (LevelChange & {profileId: string; isWinner: boolean})[];
}

/** Inserts the match's rows with zeros, for the replay to fill in, and returns its order key. */
export async function insertLevelChanges(
  transaction: Queryable,
  matchId: string,
): Promise<MatchOrderKey> {
  const [orderKey] = await transaction.query<MatchOrderKey>(
    `INSERT INTO level_changes (match_id, profile_id, arrival_order, played_on, is_winner,
                                level_before, level_after, level_gap)
     SELECT match_id, profile_id, arrival_order, played_on, is_winner, 0, 0, 0
     FROM match_players WHERE match_id = $1
     RETURNING played_on AS "playedOn", arrival_order AS "arrivalOrder"`,
    [matchId],
  );
  return orderKey!;
}

export async function deleteLevelChanges(transaction: Queryable, matchId: string): Promise<void> {
  await transaction.query('DELETE FROM level_changes WHERE match_id = $1', [matchId]);
}

export async function updateLevelChanges(
  transaction: Queryable,
  rows: LevelChangeRow[],
): Promise<void> {
  const fields = ['matchId', 'profileId', 'levelBefore', 'levelAfter', 'levelGap'] as const;
  await transaction.query(
    `UPDATE level_changes stored
     SET level_before = replayed.level_before, level_after = replayed.level_after,
         level_gap = replayed.level_gap
     FROM unnest($1::uuid[], $2::uuid[], $3::numeric[], $4::numeric[], $5::numeric[])
       AS replayed (match_id, profile_id, level_before, level_after, level_gap)
     WHERE stored.match_id = replayed.match_id AND stored.profile_id = replayed.profile_id`,
    fields.map(field => rows.map(row => row[field])),
  );
}

export async function updateProfileLevels(
  transaction: Queryable,
  levelsByProfileId: Map<string, number>,
): Promise<void> {
  await transaction.query(
    `UPDATE profiles SET level = replayed.level
     FROM unnest($1::uuid[], $2::numeric[]) AS replayed (id, level)
     WHERE profiles.id = replayed.id AND profiles.level <> replayed.level`,
    [[...levelsByProfileId.keys()], [...levelsByProfileId.values()]],
  );
}

/** Returns, by profile id, the levels that the players had just before `orderKey`. */
export async function findLevelsBefore(
  database: Queryable,
  profileIds: string[],
  orderKey: MatchOrderKey,
): Promise<Map<string, number>> {
  const rows = await database.query<{id: string; level: number}>(
    `SELECT id, ${buildLevelBeforeSql('($2, $3)')} AS level FROM profiles WHERE id = ANY ($1)`,
    [profileIds, orderKey.playedOn, orderKey.arrivalOrder],
  );
  return new Map(rows.map(({id, level}) => [id, level]));
}

/** Returns the players' rated matches from `start` onward, in no order. */
export function findRatedMatches(
  database: Queryable,
  profileIds: string[],
  start: MatchOrderKey,
): Promise<RatedMatch[]> {
  return database.query<RatedMatch>(
    `SELECT match_id AS id, played_on AS "playedOn", arrival_order AS "arrivalOrder", (
       SELECT json_agg(player) FROM (
         SELECT profile_id AS "profileId", ${RESULT_COLUMNS_SQL}
         FROM level_changes WHERE match_id = rated_matches.match_id
       ) player
     ) AS players
     FROM (
       SELECT DISTINCT match_id, played_on, arrival_order FROM level_changes
       WHERE profile_id = ANY ($1) AND (played_on, arrival_order) >= ($2, $3)
     ) rated_matches`,
    [profileIds, start.playedOn, start.arrivalOrder],
  );
}

/** Returns the player's rated matches in match order. */
export function findRatedResults(database: Queryable, profileId: string): Promise<RatedResult[]> {
  return database.query<RatedResult>(
    `SELECT played_on AS "playedOn", ${RESULT_COLUMNS_SQL}
     FROM level_changes WHERE profile_id = $1 ORDER BY played_on, arrival_order`,
    [profileId],
  );
}

/** Includes former members, whose matches remain. */
export async function findGroupPlayerIds(database: Queryable, groupId: string): Promise<string[]> {
  const rows = await database.query<{id: string}>(
    `SELECT profile_id AS id FROM memberships
     WHERE group_id = $1 AND status IN ('active', 'removed')`,
    [groupId],
  );
  return rows.map(row => row.id);
}

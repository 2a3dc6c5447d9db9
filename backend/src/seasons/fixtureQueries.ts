import type {FixtureMatch, FixtureRecord, FixtureSummary, Pairing} from '@tramline/domain';
import type {Queryable} from '../database/database';

export interface FixtureState extends FixtureSummary {
  matchId: string | null;
  walkoverWinnerId: string | null;
  /** Those of `playerIds` who have not been withdrawn. */
  remainingPlayerIds: string[];
}

/** The match's columns are null when the fixture has none. */
interface FixtureRow extends Omit<FixtureRecord, 'match'>, Omit<FixtureMatch, 'id'> {
  matchId: string | null;
}

/** The columns of a `FixtureSummary`, for a query that joins `fixtures` and `seasons`. */
export const FIXTURE_SUMMARY_COLUMNS_SQL = `
  fixtures.id, seasons.group_id AS "groupId", seasons.id AS "seasonId",
  seasons.name AS "seasonName", seasons.status AS "seasonStatus",
  fixtures.division_rank AS "divisionRank", ARRAY[player1_id, player2_id] AS "playerIds"`;

export async function findFixtureSummary(
  database: Queryable,
  fixtureId: string,
): Promise<FixtureSummary | undefined> {
  const [fixture] = await database.query<FixtureSummary>(
    `SELECT ${FIXTURE_SUMMARY_COLUMNS_SQL}
     FROM fixtures JOIN seasons ON seasons.id = season_id WHERE fixtures.id = $1`,
    [fixtureId],
  );
  return fixture;
}

export async function findFixtureState(
  database: Queryable,
  fixtureId: string,
): Promise<FixtureState | undefined> {
  const [fixture] = await database.query<FixtureState>(
    `SELECT ${FIXTURE_SUMMARY_COLUMNS_SQL}, walkover_winner_id AS "walkoverWinnerId",
       (SELECT id FROM matches WHERE fixture_id = fixtures.id) AS "matchId",
       ARRAY(
         SELECT profile_id FROM division_entries
         WHERE season_id = seasons.id AND profile_id IN (player1_id, player2_id) AND NOT is_withdrawn
       ) AS "remainingPlayerIds"
     FROM fixtures JOIN seasons ON seasons.id = season_id WHERE fixtures.id = $1`,
    [fixtureId],
  );
  return fixture;
}

/** Returns the fixtures in their suggested order of play. */
export async function findFixtureRecords(
  database: Queryable,
  seasonId: string,
  onlyDivisionRank?: number,
): Promise<FixtureRecord[]> {
  const rows = await database.query<FixtureRow>(
    `SELECT fixtures.id, division_rank AS "divisionRank", round, player1_id AS "player1Id",
       player2_id AS "player2Id", walkover_winner_id AS "walkoverWinnerId",
       matches.id AS "matchId", version, status, created_by AS "createdBy", scoring, sets,
       retired_side AS "retiredSide", winner_side AS "winnerSide",
       (SELECT CASE profile_id WHEN player1_id THEN side ELSE 3 - side END FROM match_players
        WHERE match_id = matches.id AND player_index = 0) AS "player1Side"
     FROM fixtures LEFT JOIN matches ON fixture_id = fixtures.id
     WHERE season_id = $1 AND division_rank = coalesce($2, division_rank)
     ORDER BY round, player1_id`,
    [seasonId, onlyDivisionRank],
  );
  return rows.map(row => {
    const {id, divisionRank, round, player1Id, player2Id, walkoverWinnerId, matchId, ...match} =
      row;
    return {
      id,
      divisionRank,
      round,
      player1Id,
      player2Id,
      walkoverWinnerId,
      match: matchId ? {id: matchId, ...match} : null,
    };
  });
}

export async function insertFixtures(
  transaction: Queryable,
  seasonId: string,
  pairings: Pairing[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO fixtures (season_id, division_rank, round, player1_id, player2_id)
     SELECT $1, * FROM json_to_recordset($2)
       AS pairing ("divisionRank" smallint, round smallint, "player1Id" uuid, "player2Id" uuid)`,
    [seasonId, JSON.stringify(pairings)],
  );
}

export async function updateWalkoverWinner(
  transaction: Queryable,
  fixtureId: string,
  winnerId: string | null,
): Promise<void> {
  await transaction.query('UPDATE fixtures SET walkover_winner_id = $2 WHERE id = $1', [
    fixtureId,
    winnerId,
  ]);
}

/** The matches remain, as ordinary group matches. */
export async function unlinkFixtureMatches(
  transaction: Queryable,
  fixtureIds: string[],
): Promise<void> {
  await transaction.query('UPDATE matches SET fixture_id = NULL WHERE fixture_id = ANY ($1)', [
    fixtureIds,
  ]);
}

/** Ends the period in which a match that was confirmed on entry can be disputed. */
export async function endMatchReviews(transaction: Queryable, seasonId: string): Promise<void> {
  await transaction.query(
    `UPDATE matches SET review_ends_at = NULL FROM fixtures
     WHERE fixtures.id = fixture_id AND season_id = $1 AND review_ends_at IS NOT NULL`,
    [seasonId],
  );
}

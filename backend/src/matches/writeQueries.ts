import {
  computeDuplicateKey,
  computeSetDifference,
  countTiebreaksWon,
  getOppositeSide,
  getPlayerInputKey,
  hasDecidingSet,
  hasGuest,
  type Match,
  type MatchInput,
} from '@tramline/domain';
import {computeSha256} from '../auth/secrets';
import type {Queryable} from '../database/database';

export type MatchRecord = MatchInput &
  Pick<
    Match,
    'id' | 'version' | 'createdBy' | 'winnerSide' | 'status' | 'reviewEndsAt' | 'disputeReason'
  >;

export function computeDuplicateHash(input: MatchInput): Buffer {
  return computeSha256(computeDuplicateKey(input));
}

/** Builds the match's rows of `match_players`, keyed by column name. */
export function buildPlayerRows(record: MatchRecord, arrivalOrder: number): object[] {
  return record.players.map((player, playerIndex) => {
    const partner = record.players.find(other => other !== player && other.side === player.side);
    const opponentKeys = record.players
      .filter(other => other.side !== player.side)
      .map(getPlayerInputKey);
    return {
      match_id: record.id,
      player_index: playerIndex,
      side: player.side,
      profile_id: 'profileId' in player ? player.profileId : null,
      guest_name: 'guestName' in player ? player.guestName : null,
      player_key: getPlayerInputKey(player),
      played_on: record.playedOn,
      arrival_order: arrivalOrder,
      format: record.format,
      group_id: record.groupId,
      is_winner: player.side === record.winnerSide,
      is_confirmed: record.status === 'confirmed',
      has_guest: hasGuest(record),
      set_difference: computeSetDifference(record, player.side),
      tiebreak_wins: countTiebreaksWon(record, player.side),
      tiebreak_losses: countTiebreaksWon(record, getOppositeSide(player.side)),
      has_deciding_set: hasDecidingSet(record),
      partner_key: partner && getPlayerInputKey(partner),
      opponent1_key: opponentKeys[0],
      opponent2_key: opponentKeys[1],
    };
  });
}

export async function insertPlayerRows(database: Queryable, rows: object[]): Promise<void> {
  await database.query(
    'INSERT INTO match_players SELECT * FROM json_populate_recordset(NULL::match_players, $1)',
    [JSON.stringify(rows)],
  );
}

/** Stores a new match, or replaces a stored one while keeping its arrival order. */
export async function upsertMatch(transaction: Queryable, record: MatchRecord): Promise<void> {
  const [match] = await transaction.query<{arrivalOrder: number}>(
    `INSERT INTO matches (id, created_by, version, group_id, fixture_id, format, scoring, played_on,
                          sets, retired_side, winner_side, status, duplicate_hash, review_ends_at, dispute_reason)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
     ON CONFLICT (id) DO UPDATE
     SET version = $3, group_id = $4, fixture_id = $5, format = $6, scoring = $7, played_on = $8,
         sets = $9, retired_side = $10, winner_side = $11, status = $12, duplicate_hash = $13,
         review_ends_at = $14, dispute_reason = $15,
       was_ever_disputed = matches.was_ever_disputed OR $12 = 'disputed'
     RETURNING arrival_order AS "arrivalOrder"`,
    [
      record.id,
      record.createdBy,
      record.version,
      record.groupId,
      record.fixtureId,
      record.format,
      record.scoring,
      record.playedOn,
      JSON.stringify(record.sets),
      record.retiredSide,
      record.winnerSide,
      record.status,
      computeDuplicateHash(record),
      record.reviewEndsAt,
      record.disputeReason,
    ],
  );
  await transaction.query('DELETE FROM match_players WHERE match_id = $1', [record.id]);
  await insertPlayerRows(transaction, buildPlayerRows(record, match!.arrivalOrder));
}

export async function deleteMatch(transaction: Queryable, matchId: string): Promise<void> {
  await transaction.query('DELETE FROM matches WHERE id = $1', [matchId]);
  await transaction.query('INSERT INTO deleted_matches (id) VALUES ($1) ON CONFLICT DO NOTHING', [
    matchId,
  ]);
}

export async function findDuplicateMatchId(
  database: Queryable,
  record: MatchRecord,
): Promise<string | undefined> {
  const [match] = await database.query<{id: string}>(
    `SELECT id FROM matches WHERE duplicate_hash = $1 AND created_by <> $2
     ORDER BY arrival_order LIMIT 1`,
    [computeDuplicateHash(record), record.createdBy],
  );
  return match?.id;
}

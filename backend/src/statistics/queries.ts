import type {MatchOutcome, Player, PlayerDetail} from '@tramline/domain';
import type {Queryable} from '../database/database';
import type {MembershipKey} from '../groups/queries';
import {MATCH_PLAYER_COLUMNS_SQL, MATCH_PLAYER_TABLES_SQL} from '../matches/queries';
import {PLAYER_COLUMNS_SQL} from '../profiles/playerSql';

type MemberProfile = Pick<PlayerDetail, keyof Player | 'hand'>;

/** Returns the player's confirmed matches in match order. */
export function findMatchOutcomes(database: Queryable, profileId: string): Promise<MatchOutcome[]> {
  return database.query<MatchOutcome>(
    `SELECT match_id AS "matchId", format, is_winner AS "isWinner",
            tiebreak_wins AS "tiebreakWins", tiebreak_losses AS "tiebreakLosses",
            has_deciding_set AS "hasDecidingSet",
            to_json(array_remove(ARRAY[opponent1_key, opponent2_key], NULL)) AS "opponentKeys"
     FROM match_players WHERE profile_id = $1 AND is_confirmed
     ORDER BY played_on, arrival_order`,
    [profileId],
  );
}

/** Returns each player as the given match shows them. */
export function findMatchPlayers(
  database: Queryable,
  keys: {matchId: string; playerKey: string}[],
): Promise<Player[]> {
  return database.query<Player>(
    `SELECT player.* FROM unnest($1::uuid[], $2::text[]) AS requested (match_id, player_key)
     CROSS JOIN LATERAL (
       SELECT ${MATCH_PLAYER_COLUMNS_SQL} FROM ${MATCH_PLAYER_TABLES_SQL}
       WHERE match_id = requested.match_id AND player_key = requested.player_key LIMIT 1
     ) player`,
    [keys.map(key => key.matchId), keys.map(key => key.playerKey)],
  );
}

/** Returns the level at the end of `date`, or null if the player has no later rated match. */
export async function findTrendStartLevel(
  database: Queryable,
  profileId: string,
  date: string,
): Promise<number | null> {
  const [row] = await database.query<{level: number}>(
    `SELECT level_before AS level FROM level_changes WHERE profile_id = $1 AND played_on > $2
     ORDER BY played_on, arrival_order LIMIT 1`,
    [profileId, date],
  );
  return row?.level ?? null;
}

export async function findActiveMemberProfile(
  database: Queryable,
  {groupId, profileId}: MembershipKey,
): Promise<MemberProfile | undefined> {
  const [profile] = await database.query<MemberProfile>(
    `SELECT ${PLAYER_COLUMNS_SQL}, hand
     FROM memberships JOIN profiles ON profiles.id = profile_id
     WHERE group_id = $1 AND profile_id = $2 AND status = 'active'`,
    [groupId, profileId],
  );
  return profile;
}

import type {RankingTotals, RegisteredPlayer} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {PLAYER_COLUMNS_SQL} from '../profiles/playerSql';

export async function findRankingTotals(
  database: Queryable,
  groupId: string,
): Promise<RankingTotals[]> {
  const rows = await database.query<RegisteredPlayer & Omit<RankingTotals, 'player'>>(
    `SELECT ${PLAYER_COLUMNS_SQL}, wins, match_count - wins AS losses,
            coalesce(set_difference, 0) AS "setDifference"
     FROM memberships
     JOIN profiles ON profiles.id = profile_id
     CROSS JOIN LATERAL (
       SELECT count(*) AS match_count, count(*) FILTER (WHERE is_winner) AS wins,
              sum(set_difference) AS set_difference
       FROM match_players
       WHERE group_id = $1 AND profile_id = profiles.id AND is_confirmed AND NOT has_guest
     ) totals
     WHERE group_id = $1 AND status = 'active'
     ORDER BY search_name, profile_id`,
    [groupId],
  );
  return rows.map(({wins, losses, setDifference, ...player}) => ({
    player,
    wins,
    losses,
    setDifference,
  }));
}

import {normalizeName, type SelectablePlayer} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {PLAYER_COLUMNS_SQL} from '../profiles/playerSql';

const MAX_GUEST_COUNT = 200;

/** Returns the keys of the partners and opponents of `profileId` whose names contain `search`. */
export async function findPlayerKeysByName(
  database: Queryable,
  profileId: string,
  search: string,
): Promise<string[]> {
  const rows = await database.query<{key: string}>(
    `SELECT key
     FROM (
       SELECT DISTINCT coalesce(partner_key, opponent1_key, opponent2_key) AS key
       FROM match_players WHERE profile_id = $1
       GROUP BY GROUPING SETS (partner_key, opponent1_key, opponent2_key)
     ) other_players
     WHERE 0 < strpos(
       CASE WHEN starts_with(key, 'guest:') THEN substr(key, length('guest:') + 1)
            ELSE (SELECT search_name FROM profiles WHERE id = key::uuid) END,
       $2)`,
    [profileId, normalizeName(search)],
  );
  return rows.map(row => row.key);
}

/** Returns fellow members and the most recent guests, most played first. */
export function findSelectablePlayers(
  database: Queryable,
  profileId: string,
): Promise<SelectablePlayer[]> {
  return database.query<SelectablePlayer>(
    `WITH other_players AS (
       SELECT key, count(*) AS match_count, max(arrival_order) AS last_arrival_order,
              (array_agg(match_id ORDER BY arrival_order DESC))[1] AS last_match_id
       FROM match_players, unnest(ARRAY[partner_key, opponent1_key, opponent2_key]) AS key
       WHERE profile_id = $1 AND key IS NOT NULL
       GROUP BY key
     ), fellow_members AS (
       SELECT fellow.profile_id, json_agg(group_id) AS group_ids
       FROM memberships own JOIN memberships fellow USING (group_id)
       WHERE own.profile_id = $1 AND own.status = 'active'
         AND fellow.profile_id <> $1 AND fellow.status = 'active'
       GROUP BY fellow.profile_id
     )
     SELECT ${PLAYER_COLUMNS_SQL}, group_ids AS "groupIds", coalesce(match_count, 0) AS "matchCount"
     FROM fellow_members
     JOIN profiles ON profiles.id = profile_id
     LEFT JOIN other_players ON key = profile_id::text
     UNION ALL (
       SELECT NULL, guest_name, NULL, NULL, '[]'::json, match_count
       FROM other_players JOIN match_players ON match_id = last_match_id AND player_key = key
       WHERE starts_with(key, 'guest:')
       ORDER BY last_arrival_order DESC LIMIT $2
     )
     ORDER BY "matchCount" DESC, "displayName"`,
    [profileId, MAX_GUEST_COUNT],
  );
}

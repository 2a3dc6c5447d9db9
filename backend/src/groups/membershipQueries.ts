import type {Member, Role} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {PLAYER_COLUMNS_SQL} from '../profiles/playerSql';
import type {MembershipKey} from './queries';

/** Leaves a pending or active membership unchanged. */
export async function upsertPendingMembership(
  database: Queryable,
  {groupId, profileId}: MembershipKey,
  now: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO memberships (group_id, profile_id, status, requested_at)
     VALUES ($1, $2, 'pending', $3)
     ON CONFLICT (group_id, profile_id) DO UPDATE
     SET status = 'pending', role = 'member', permissions = '{}', requested_at = $3, joined_at = NULL
     WHERE memberships.status IN ('rejected', 'removed')`,
    [groupId, profileId, now],
  );
}

export async function activateMembership(
  database: Queryable,
  {groupId, profileId}: MembershipKey,
  role: Role,
  now: Date,
): Promise<void> {
  await database.query(
    `UPDATE memberships SET status = 'active', role = $3, joined_at = $4
     WHERE group_id = $1 AND profile_id = $2 AND status = 'pending'`,
    [groupId, profileId, role, now],
  );
}

export function findActiveMembers(database: Queryable, groupId: string): Promise<Member[]> {
  return database.query<Member>(
    `SELECT ${PLAYER_COLUMNS_SQL}, role, permissions, to_json(joined_at) AS "joinedAt"
     FROM memberships JOIN profiles ON profiles.id = profile_id
     WHERE group_id = $1 AND status = 'active'
     ORDER BY search_name, profile_id`,
    [groupId],
  );
}

/**
 * Returns those of `candidateIds` who are active in a group in which `profileId` is active too:
 * in `groupId`, or in any group when it is null.
 */
export async function findFellowMemberIds(
  database: Queryable,
  {profileId, groupId}: {profileId: string; groupId: string | null},
  candidateIds: string[],
): Promise<string[]> {
  const rows = await database.query<{id: string}>(
    `SELECT DISTINCT candidate.profile_id AS id
     FROM memberships own JOIN memberships candidate USING (group_id)
     WHERE own.profile_id = $1 AND own.status = 'active' AND group_id = coalesce($2, group_id)
       AND candidate.profile_id = ANY ($3) AND candidate.status = 'active'`,
    [profileId, groupId, candidateIds],
  );
  return rows.map(row => row.id);
}

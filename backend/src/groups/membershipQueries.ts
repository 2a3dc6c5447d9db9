import type {EntryRequest, Member, MemberAccess, Role} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {PLAYER_COLUMNS_SQL} from '../profiles/playerSql';
import type {MembershipKey} from './queries';

/** Returns false, and changes nothing, for a pending or active membership or a deleted account. */
export async function upsertPendingMembership(
  database: Queryable,
  {groupId, profileId}: MembershipKey,
  now: Date,
): Promise<boolean> {
  const rows = await database.query(
    `INSERT INTO memberships (group_id, profile_id, status, requested_at)
     SELECT $1, profile_id, 'pending', $3 FROM accounts WHERE profile_id = $2
     ON CONFLICT (group_id, profile_id) DO UPDATE
     SET status = 'pending', role = 'member', permissions = '{}', requested_at = $3, joined_at = NULL
     WHERE memberships.status IN ('rejected', 'removed')
     RETURNING status`,
    [groupId, profileId, now],
  );
  return rows.length > 0;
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

export async function deactivateMembership(
  database: Queryable,
  {groupId, profileId}: MembershipKey,
  status: 'rejected' | 'removed',
): Promise<void> {
  await database.query(
    `UPDATE memberships SET status = $3, role = 'member', permissions = '{}'
     WHERE group_id = $1 AND profile_id = $2`,
    [groupId, profileId, status],
  );
}

export async function updateMemberAccess(
  database: Queryable,
  {groupId, profileId}: MembershipKey,
  {role, permissions}: MemberAccess,
): Promise<void> {
  await database.query(
    'UPDATE memberships SET role = $3, permissions = $4 WHERE group_id = $1 AND profile_id = $2',
    [groupId, profileId, role, permissions],
  );
}

export async function countMemberships(
  database: Queryable,
  {groupId, profileId}: MembershipKey,
): Promise<{ofGroup: number; ofProfile: number}> {
  const [counts] = await database.query<{ofGroup: number; ofProfile: number}>(
    `SELECT count(*) FILTER (WHERE group_id = $1) AS "ofGroup",
       count(*) FILTER (WHERE profile_id = $2) AS "ofProfile"
     FROM memberships WHERE status IN ('active', 'pending') AND (group_id = $1 OR profile_id = $2)`,
    [groupId, profileId],
  );
  return counts!;
}

export function findEntryRequests(database: Queryable, groupId: string): Promise<EntryRequest[]> {
  return database.query<EntryRequest>(
    `SELECT ${PLAYER_COLUMNS_SQL}, to_json(requested_at) AS "requestedAt"
     FROM memberships JOIN profiles ON profiles.id = profile_id
     WHERE group_id = $1 AND status = 'pending'
     ORDER BY requested_at, profile_id`,
    [groupId],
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

export async function findLongestStandingMemberId(
  database: Queryable,
  groupId: string,
): Promise<string | undefined> {
  const [member] = await database.query<{id: string}>(
    `SELECT profile_id AS id FROM memberships WHERE group_id = $1 AND status = 'active'
     ORDER BY joined_at, requested_at, profile_id LIMIT 1`,
    [groupId],
  );
  return member?.id;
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

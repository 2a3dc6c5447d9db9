import {splitSearchTerms, type GroupSummary} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {ACTIVE_MEMBERS_SQL} from './queries';

interface GroupSearch {
  profileId: string;
  search: string;
  afterId: string | null;
  rowCount: number;
}

// A group loses its last member when that member deletes their account. Nobody can join it then.
const JOINABLE_GROUPS_SQL = `
  SELECT id, name, city, (SELECT count(*) ${ACTIVE_MEMBERS_SQL}) AS "memberCount"
  FROM groups WHERE EXISTS (SELECT ${ACTIVE_MEMBERS_SQL})`;

/** Omits the groups in which `profileId` is active or pending. */
export function findPublicGroups(
  database: Queryable,
  {profileId, search, afterId, rowCount}: GroupSearch,
): Promise<GroupSummary[]> {
  return database.query<GroupSummary>(
    `${JOINABLE_GROUPS_SQL} AND visibility = 'public'
       AND ($3::uuid IS NULL OR (search_text, id) > (SELECT search_text, id FROM groups WHERE id = $3))
       AND NOT EXISTS (SELECT FROM unnest($2::text[]) AS term WHERE strpos(search_text, term) = 0)
       AND id NOT IN (
         SELECT group_id FROM memberships WHERE profile_id = $1 AND status IN ('active', 'pending')
       )
     ORDER BY search_text, id LIMIT $4`,
    [profileId, splitSearchTerms(search), afterId, rowCount],
  );
}

export async function findGroupByInviteCode(
  database: Queryable,
  code: string,
): Promise<GroupSummary | undefined> {
  const [group] = await database.query<GroupSummary>(
    `${JOINABLE_GROUPS_SQL} AND invite_code = $1`,
    [code],
  );
  return group;
}

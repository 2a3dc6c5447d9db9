import {
  buildGroupSearchText,
  type Group,
  type GroupInput,
  type GroupSettings,
  type MembershipStatus,
} from '@tramline/domain';
import type {Queryable} from '../database/database';

export interface MembershipKey {
  groupId: string;
  profileId: string;
}

export interface GroupAccess extends Omit<
  Group,
  'memberCount' | 'adminCount' | 'requestCount' | 'membershipStatus'
> {
  /** Null when the profile has never asked to join. */
  membershipStatus: MembershipStatus | null;
}

const GROUP_COLUMNS_SQL = `
  groups.id, name, city, time_zone AS "timeZone", visibility,
  require_confirmation AS "requireConfirmation", max_booking_minutes AS "maxBookingMinutes",
  max_active_bookings AS "maxActiveBookings", cancel_cutoff_hours AS "cancelCutoffHours",
  max_advance_days AS "maxAdvanceDays", memberships.status AS "membershipStatus",
  coalesce(memberships.role, 'member') AS role,
  coalesce(memberships.permissions, '{}') AS permissions`;

export const ACTIVE_MEMBERS_SQL = `
  FROM memberships members WHERE members.group_id = groups.id AND members.status = 'active'`;

/** Returns false, and changes nothing, if the id is taken. */
export async function insertGroup(
  database: Queryable,
  group: GroupInput & {id: string; createdBy: string; inviteCode: string},
): Promise<boolean> {
  const rows = await database.query(
    `INSERT INTO groups
       (name, city, search_text, time_zone, visibility, require_confirmation, created_by, invite_code, id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT (id) DO NOTHING RETURNING id`,
    [
      group.name,
      group.city,
      buildGroupSearchText(group),
      group.timeZone,
      group.visibility,
      group.requireConfirmation,
      group.createdBy,
      group.inviteCode,
      group.id,
    ],
  );
  return rows.length > 0;
}

export async function updateGroup(
  database: Queryable,
  group: GroupSettings & {id: string},
): Promise<void> {
  await database.query(
    `UPDATE groups
     SET name = $2, city = $3, search_text = $4, time_zone = $5, visibility = $6,
         require_confirmation = $7, max_booking_minutes = $8, max_active_bookings = $9,
         cancel_cutoff_hours = $10, max_advance_days = $11
     WHERE id = $1`,
    [
      group.id,
      group.name,
      group.city,
      buildGroupSearchText(group),
      group.timeZone,
      group.visibility,
      group.requireConfirmation,
      group.maxBookingMinutes,
      group.maxActiveBookings,
      group.cancelCutoffHours,
      group.maxAdvanceDays,
    ],
  );
}

export async function findGroupAccess(
  database: Queryable,
  {groupId, profileId}: MembershipKey,
): Promise<GroupAccess | undefined> {
  const [group] = await database.query<GroupAccess>(
    `SELECT ${GROUP_COLUMNS_SQL}
     FROM groups LEFT JOIN memberships ON group_id = groups.id AND profile_id = $2
     WHERE groups.id = $1`,
    [groupId, profileId],
  );
  return group;
}

export function findGroupsByProfile(database: Queryable, profileId: string): Promise<Group[]> {
  return database.query<Group>(
    `SELECT ${GROUP_COLUMNS_SQL}, (SELECT count(*) ${ACTIVE_MEMBERS_SQL}) AS "memberCount",
            (SELECT count(*) ${ACTIVE_MEMBERS_SQL} AND members.role = 'admin') AS "adminCount",
            (SELECT count(*) FROM memberships requests
             WHERE requests.group_id = groups.id AND requests.status = 'pending') AS "requestCount"
     FROM memberships JOIN groups ON groups.id = group_id
     WHERE profile_id = $1 AND status IN ('active', 'pending')
     ORDER BY joined_at NULLS LAST, search_text`,
    [profileId],
  );
}

import type {CreateGroupRequest, Group, MembershipStatus} from '@tramline/domain';
import type {Queryable} from '../database/database';

export interface MembershipKey {
  groupId: string;
  profileId: string;
}

export interface GroupAccess extends Omit<Group, 'memberCount' | 'membershipStatus'> {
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

export async function insertGroup(
  database: Queryable,
  creatorId: string,
  {name, city, timeZone}: CreateGroupRequest,
): Promise<string> {
  const [group] = await database.query<{id: string}>(
    'INSERT INTO groups (name, city, time_zone, created_by) VALUES ($1, $2, $3, $4) RETURNING id',
    [name, city, timeZone, creatorId],
  );
  return group!.id;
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
    `SELECT ${GROUP_COLUMNS_SQL},
            (SELECT count(*) FROM memberships members
             WHERE members.group_id = groups.id AND members.status = 'active') AS "memberCount"
     FROM memberships JOIN groups ON groups.id = group_id
     WHERE profile_id = $1 AND status IN ('active', 'pending')
     ORDER BY joined_at NULLS LAST, name`,
    [profileId],
  );
}

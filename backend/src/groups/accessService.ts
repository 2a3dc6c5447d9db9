import {hasPermission, type Permission} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {createNotFoundError, HttpError} from '../http/errors';
import {findGroupAccess, type GroupAccess, type MembershipKey} from './queries';

export async function requireGroup(database: Queryable, key: MembershipKey): Promise<GroupAccess> {
  const group = await findGroupAccess(database, key);
  if (!group) {
    throw createNotFoundError('group', key.groupId);
  }
  return group;
}

/** Returns the group's settings with the caller's access; throws unless the caller is an active member. */
export async function requireMembership(
  database: Queryable,
  caller: MembershipKey,
): Promise<GroupAccess> {
  const group = await requireGroup(database, caller);
  if (group.membershipStatus !== 'active') {
    throw new HttpError(403, 'forbidden', `caller is not an active member of group ${group.id}`);
  }
  return group;
}

export async function requirePermission(
  database: Queryable,
  caller: MembershipKey,
  permission: Permission,
): Promise<GroupAccess> {
  const group = await requireMembership(database, caller);
  if (!hasPermission(group, permission)) {
    throw new HttpError(
      403,
      'forbidden',
      `caller lacks permission ${permission} in group ${group.id}`,
    );
  }
  return group;
}

export async function requireAdmin(
  database: Queryable,
  caller: MembershipKey,
): Promise<GroupAccess> {
  const group = await requireMembership(database, caller);
  if (group.role !== 'admin') {
    throw new HttpError(403, 'forbidden', `caller is not an admin of group ${group.id}`);
  }
  return group;
}

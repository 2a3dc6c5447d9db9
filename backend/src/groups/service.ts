import {randomUUID} from 'node:crypto';
import {
  hasPermission,
  idSchema,
  NEW_GROUP_DEFAULTS,
  type CreateGroupRequest,
  type Group,
  type GroupPatch,
  type GroupSearchQuery,
  type GroupSummary,
  type Page,
} from '@tramline/domain';
import moment from 'moment-timezone';
import type {Context} from '../context';
import type {Queryable} from '../database/database';
import {createNotFoundError, createViolationError} from '../http/errors';
import {buildPage, parseCursor} from '../http/pagination';
import {requireAdmin, requireMembership} from './accessService';
import {generateInviteCode} from './inviteService';
import {lockGroup, lockProfileMemberships} from './locks';
import {activateMembership, upsertPendingMembership} from './membershipQueries';
import {assertMembershipLimits} from './membershipService';
import {findGroupsByProfile, insertGroup, updateGroup, type MembershipKey} from './queries';
import {findPublicGroups} from './searchQueries';

function parseTimeZone(timeZone: string): string {
  const zoneName = moment.tz.names().find(name => name.toLowerCase() === timeZone.toLowerCase());
  if (!zoneName) {
    const message = `timeZone ${timeZone} is not an IANA time zone`;
    throw createViolationError([{code: 'invalid_input', field: 'timeZone', message}]);
  }
  return zoneName;
}

function hideForbiddenFields(group: Group): Group {
  return hasPermission(group, 'manage_members') ? group : {...group, requestCount: 0};
}

/** Returns a group in which the caller is active or pending. */
export async function requireOwnGroup(
  database: Queryable,
  {groupId, profileId}: MembershipKey,
): Promise<Group> {
  const group = (await findGroupsByProfile(database, profileId)).find(({id}) => id === groupId);
  if (!group) {
    throw createNotFoundError('membership in group', groupId);
  }
  return hideForbiddenFields(group);
}

export function createGroup(
  {database, clock}: Context,
  profileId: string,
  {id: groupId = randomUUID(), ...input}: CreateGroupRequest,
): Promise<Group> {
  const timeZone = parseTimeZone(input.timeZone);
  return database.runTransaction(async transaction => {
    await lockProfileMemberships(transaction, profileId);
    const isNew = await insertGroup(transaction, {
      ...NEW_GROUP_DEFAULTS,
      ...input,
      id: groupId,
      timeZone,
      createdBy: profileId,
      inviteCode: generateInviteCode(),
    });
    const creator = {groupId, profileId};
    if (isNew) {
      await upsertPendingMembership(transaction, creator, clock.getNow());
      await assertMembershipLimits(transaction, creator);
      await activateMembership(transaction, creator, 'admin', clock.getNow());
    }
    return requireOwnGroup(transaction, creator);
  });
}

export async function listGroups({database}: Context, profileId: string): Promise<Group[]> {
  return (await findGroupsByProfile(database, profileId)).map(hideForbiddenFields);
}

export async function getGroup({database}: Context, caller: MembershipKey): Promise<Group> {
  await requireMembership(database, caller);
  return requireOwnGroup(database, caller);
}

export function editGroup(
  {database}: Context,
  caller: MembershipKey,
  patch: GroupPatch,
): Promise<Group> {
  return database.runTransaction(async transaction => {
    await lockGroup(transaction, caller.groupId);
    const group = {...(await requireAdmin(transaction, caller)), ...patch};
    await updateGroup(transaction, {...group, timeZone: parseTimeZone(group.timeZone)});
    return requireOwnGroup(transaction, caller);
  });
}

export async function searchPublicGroups(
  {database}: Context,
  profileId: string,
  {search, cursor, limit}: GroupSearchQuery,
): Promise<Page<GroupSummary>> {
  const afterId = parseCursor(cursor, idSchema);
  const rows = await findPublicGroups(database, {profileId, search, afterId, rowCount: limit + 1});
  return buildPage(rows, limit, group => group.id);
}

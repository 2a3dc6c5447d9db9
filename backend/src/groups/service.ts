import type {CreateGroupRequest, Group} from '@tramline/domain';
import moment from 'moment-timezone';
import type {Context} from '../context';
import {createViolationError} from '../http/errors';
import {activateMembership, upsertPendingMembership} from './membershipQueries';
import {findGroupsByProfile, insertGroup} from './queries';

function parseTimeZone(timeZone: string): string {
  const zoneName = moment.tz.names().find(name => name.toLowerCase() === timeZone.toLowerCase());
  if (!zoneName) {
    const message = `timeZone ${timeZone} is not an IANA time zone`;
    throw createViolationError([{code: 'invalid_input', field: 'timeZone', message}]);
  }
  return zoneName;
}

export function createGroup(
  {database, clock}: Context,
  profileId: string,
  input: CreateGroupRequest,
): Promise<Group> {
  const timeZone = parseTimeZone(input.timeZone);
  return database.runTransaction(async transaction => {
    const groupId = await insertGroup(transaction, profileId, {...input, timeZone});
    await upsertPendingMembership(transaction, {groupId, profileId}, clock.getNow());
    await activateMembership(transaction, {groupId, profileId}, 'admin', clock.getNow());
    const groups = await findGroupsByProfile(transaction, profileId);
    return groups.find(group => group.id === groupId)!;
  });
}

export function listGroups({database}: Context, profileId: string): Promise<Group[]> {
  return findGroupsByProfile(database, profileId);
}

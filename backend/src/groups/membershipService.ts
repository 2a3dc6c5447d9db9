import type {Member} from '@tramline/domain';
import type {Context} from '../context';
import {createNotFoundError} from '../http/errors';
import {requireMembership, requirePermission} from './accessService';
import {activateMembership, findActiveMembers, upsertPendingMembership} from './membershipQueries';
import {findGroupAccess, type MembershipKey} from './queries';

export async function listMembers({database}: Context, caller: MembershipKey): Promise<Member[]> {
  await requireMembership(database, caller);
  return findActiveMembers(database, caller.groupId);
}

export async function requestMembership(
  {database, clock}: Context,
  caller: MembershipKey,
): Promise<void> {
  const group = await findGroupAccess(database, caller);
  if (group?.visibility !== 'public') {
    throw createNotFoundError('public group', caller.groupId);
  }
  await upsertPendingMembership(database, caller, clock.getNow());
}

export async function approveRequest(
  {database, clock}: Context,
  caller: MembershipKey,
  applicantId: string,
): Promise<void> {
  await requirePermission(database, caller, 'manage_members');
  const applicant = {groupId: caller.groupId, profileId: applicantId};
  await activateMembership(database, applicant, 'member', clock.getNow());
}

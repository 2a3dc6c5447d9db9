import {hasPermission, type EntryRequest, type Group, type Invite} from '@tramline/domain';
import type {Context} from '../context';
import {createNotFoundError, HttpError} from '../http/errors';
import {insertNotifications} from '../notifications/queries';
import {requireGroup, requirePermission} from './accessService';
import {getInvitingGroup} from './inviteService';
import {lockGroup, lockProfileMemberships} from './locks';
import {
  activateMembership,
  deactivateMembership,
  findActiveMembers,
  findEntryRequests,
  upsertPendingMembership,
} from './membershipQueries';
import {assertMembershipLimits} from './membershipService';
import {findGroupAccess, type MembershipKey} from './queries';
import {requireOwnGroup} from './service';

function createRequest({database, clock}: Context, applicant: MembershipKey): Promise<void> {
  const {groupId, profileId} = applicant;
  return database.runTransaction(async transaction => {
    await lockProfileMemberships(transaction, profileId);
    await lockGroup(transaction, groupId);
    const members = await findActiveMembers(transaction, groupId);
    if (members.length === 0) {
      throw createNotFoundError('group', groupId);
    }
    const now = clock.getNow();
    const isNew = await upsertPendingMembership(transaction, applicant, now);
    if (isNew) {
      await assertMembershipLimits(transaction, applicant);
      const managers = members.filter(member => hasPermission(member, 'manage_members'));
      await insertNotifications(
        transaction,
        {actorId: profileId, groupId, now},
        managers.map(manager => ({
          recipientId: manager.profileId,
          event: {type: 'entry_requested'},
        })),
      );
    }
  });
}

export async function requestMembership(context: Context, caller: MembershipKey): Promise<void> {
  const group = await findGroupAccess(context.database, caller);
  if (group?.visibility !== 'public') {
    throw createNotFoundError('public group', caller.groupId);
  }
  await createRequest(context, caller);
}

export async function acceptInvite(
  context: Context,
  profileId: string,
  invite: Invite,
): Promise<Group> {
  const {id: groupId} = await getInvitingGroup(context, invite);
  await createRequest(context, {groupId, profileId});
  return requireOwnGroup(context.database, {groupId, profileId});
}

/** Leaves a request that was decided meanwhile as it is. */
export function withdrawRequest({database}: Context, caller: MembershipKey): Promise<void> {
  return database.runTransaction(async transaction => {
    await lockGroup(transaction, caller.groupId);
    const {membershipStatus} = await requireGroup(transaction, caller);
    if (membershipStatus === 'pending') {
      await deactivateMembership(transaction, caller, 'removed');
    }
  });
}

export async function listRequests(
  {database}: Context,
  caller: MembershipKey,
): Promise<EntryRequest[]> {
  await requirePermission(database, caller, 'manage_members');
  return findEntryRequests(database, caller.groupId);
}

function decideRequest(
  {database, clock}: Context,
  caller: MembershipKey,
  applicantId: string,
  newStatus: 'active' | 'rejected',
): Promise<void> {
  const {groupId, profileId: actorId} = caller;
  const applicant = {groupId, profileId: applicantId};
  return database.runTransaction(async transaction => {
    await lockGroup(transaction, groupId);
    await requirePermission(transaction, caller, 'manage_members');
    const {membershipStatus} = await requireGroup(transaction, applicant);
    if (membershipStatus === newStatus) {
      return;
    }
    if (membershipStatus !== 'pending') {
      const message = `profile ${applicantId} has no pending request in group ${groupId}`;
      throw new HttpError(404, 'request_not_pending', message);
    }
    const now = clock.getNow();
    const isApproved = newStatus === 'active';
    await (isApproved
      ? activateMembership(transaction, applicant, 'member', now)
      : deactivateMembership(transaction, applicant, newStatus));
    await insertNotifications(transaction, {actorId, groupId, now}, [
      {recipientId: applicantId, event: {type: isApproved ? 'entry_approved' : 'entry_rejected'}},
    ]);
  });
}

export function approveRequest(
  context: Context,
  caller: MembershipKey,
  applicantId: string,
): Promise<void> {
  return decideRequest(context, caller, applicantId, 'active');
}

export function rejectRequest(
  context: Context,
  caller: MembershipKey,
  applicantId: string,
): Promise<void> {
  return decideRequest(context, caller, applicantId, 'rejected');
}

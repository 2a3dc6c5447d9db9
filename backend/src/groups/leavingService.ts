import {canRemoveMember, isLastAdmin, type MemberAccess} from '@tramline/domain';
import type {Context} from '../context';
import type {Queryable} from '../database/database';
import {createNotFoundError, HttpError} from '../http/errors';
import {insertNotifications} from '../notifications/queries';
import {cancelFormerMemberReservations} from '../reservations/cancellationService';
import {withdrawFormerMember} from '../seasons/withdrawalService';
import {requireGroup, requireMembership, requirePermission} from './accessService';
import {lockGroup, lockProfileMemberships} from './locks';
import type {MembershipEnd} from './membershipEnd';
import {
  deactivateMembership,
  findActiveMembers,
  findEntryRequests,
  findLongestStandingMemberId,
  updateMemberAccess,
} from './membershipQueries';
import {assertNotLastAdmin} from './membershipService';
import {findGroupsByProfile, type MembershipKey} from './queries';

async function endMembership(transaction: Queryable, membershipEnd: MembershipEnd): Promise<void> {
  await deactivateMembership(transaction, membershipEnd, 'removed');
  await withdrawFormerMember(transaction, membershipEnd);
  await cancelFormerMemberReservations(transaction, membershipEnd);
}

export function leaveGroup({database, clock}: Context, caller: MembershipKey): Promise<void> {
  return database.runTransaction(async transaction => {
    await lockGroup(transaction, caller.groupId);
    const {membershipStatus} = await requireGroup(transaction, caller);
    if (membershipStatus === 'removed') {
      return;
    }
    await requireMembership(transaction, caller);
    assertNotLastAdmin(await findActiveMembers(transaction, caller.groupId), caller.profileId);
    await endMembership(transaction, {...caller, actorId: caller.profileId, now: clock.getNow()});
  });
}

export function removeMember(
  {database, clock}: Context,
  caller: MembershipKey,
  memberId: string,
): Promise<void> {
  const {groupId, profileId: actorId} = caller;
  return database.runTransaction(async transaction => {
    await lockGroup(transaction, groupId);
    const actor = await requirePermission(transaction, caller, 'manage_members');
    const member = await requireGroup(transaction, {groupId, profileId: memberId});
    if (member.membershipStatus === 'removed') {
      return;
    }
    if (member.membershipStatus !== 'active') {
      throw createNotFoundError('member', memberId);
    }
    if (!canRemoveMember(actor, member)) {
      throw new HttpError(403, 'forbidden', `only an admin can remove admin ${memberId}`);
    }
    const membershipEnd = {groupId, profileId: memberId, actorId, now: clock.getNow()};
    await endMembership(transaction, membershipEnd);
    await insertNotifications(transaction, membershipEnd, [
      {recipientId: memberId, event: {type: 'member_removed'}},
    ]);
  });
}

/** Promotes the longest-standing member. Without one, nobody could decide the pending requests. */
async function replaceLastAdmin(transaction: Queryable, groupId: string, now: Date): Promise<void> {
  const successorId = await findLongestStandingMemberId(transaction, groupId);
  if (!successorId) {
    for (const {profileId} of await findEntryRequests(transaction, groupId)) {
      await deactivateMembership(transaction, {groupId, profileId}, 'rejected');
    }
    return;
  }
  const access: MemberAccess = {role: 'admin', permissions: []};
  await updateMemberAccess(transaction, {groupId, profileId: successorId}, access);
  await insertNotifications(transaction, {actorId: null, groupId, now}, [
    {recipientId: successorId, event: {type: 'access_changed', ...access}},
  ]);
}

/**
 * Ends the memberships and requests of an account that `transaction` deletes. It must run before the
 * `accounts` row is locked: a transaction that holds a group's lock may wait to notify that account.
 */
export async function endAllMemberships(
  transaction: Queryable,
  profileId: string,
  now: Date,
): Promise<void> {
  await lockProfileMemberships(transaction, profileId);
  const groups = await findGroupsByProfile(transaction, profileId);
  // Parallel deletions lock their shared groups in the same order.
  for (const groupId of groups.map(group => group.id).sort()) {
    await lockGroup(transaction, groupId);
    const members = await findActiveMembers(transaction, groupId);
    await endMembership(transaction, {groupId, profileId, actorId: profileId, now});
    if (isLastAdmin(members, profileId)) {
      await replaceLastAdmin(transaction, groupId, now);
    }
  }
}

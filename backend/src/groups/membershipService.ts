import {isLastAdmin, isSameAccess, type Member, type MemberPatch} from '@tramline/domain';
import type {Context} from '../context';
import type {Queryable} from '../database/database';
import {createNotFoundError, HttpError} from '../http/errors';
import {insertNotifications} from '../notifications/queries';
import {requireAdmin, requireMembership} from './accessService';
import {lockGroup} from './locks';
import {countMemberships, findActiveMembers, updateMemberAccess} from './membershipQueries';
import type {MembershipKey} from './queries';

const MAX_MEMBERSHIPS_PER_GROUP = 1_000;
const MAX_MEMBERSHIPS_PER_PROFILE = 200;

/** Runs after a membership is stored. Pending requests count too. */
export async function assertMembershipLimits(
  transaction: Queryable,
  key: MembershipKey,
): Promise<void> {
  const {ofGroup, ofProfile} = await countMemberships(transaction, key);
  if (ofGroup > MAX_MEMBERSHIPS_PER_GROUP) {
    throw new HttpError(
      422,
      'group_full',
      `group ${key.groupId} has ${MAX_MEMBERSHIPS_PER_GROUP} memberships`,
    );
  }
  if (ofProfile > MAX_MEMBERSHIPS_PER_PROFILE) {
    throw new HttpError(
      422,
      'group_limit_reached',
      `caller has ${MAX_MEMBERSHIPS_PER_PROFILE} memberships`,
    );
  }
}

export function assertNotLastAdmin(members: Member[], profileId: string): void {
  if (isLastAdmin(members, profileId)) {
    throw new HttpError(422, 'last_admin', `profile ${profileId} is the group's last admin`);
  }
}

export async function listMembers({database}: Context, caller: MembershipKey): Promise<Member[]> {
  await requireMembership(database, caller);
  return findActiveMembers(database, caller.groupId);
}

export function editMember(
  {database, clock}: Context,
  caller: MembershipKey,
  memberId: string,
  patch: MemberPatch,
): Promise<Member> {
  const {groupId, profileId: actorId} = caller;
  return database.runTransaction(async transaction => {
    await lockGroup(transaction, groupId);
    await requireAdmin(transaction, caller);
    const members = await findActiveMembers(transaction, groupId);
    const member = members.find(({profileId}) => profileId === memberId);
    if (!member) {
      throw createNotFoundError('member', memberId);
    }
    const access = {role: member.role, permissions: member.permissions, ...patch};
    if (access.role !== 'admin') {
      assertNotLastAdmin(members, memberId);
    }
    await updateMemberAccess(transaction, {groupId, profileId: memberId}, access);
    if (!isSameAccess(member, access)) {
      await insertNotifications(transaction, {actorId, groupId, now: clock.getNow()}, [
        {recipientId: memberId, event: {type: 'access_changed', ...access}},
      ]);
    }
    return {...member, ...access};
  });
}

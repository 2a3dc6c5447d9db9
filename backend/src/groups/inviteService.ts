import {randomInt} from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type GroupSummary,
  type Invite,
} from '@tramline/domain';
import type {Context} from '../context';
import {HttpError} from '../http/errors';
import {requireAdmin} from './accessService';
import {findInvite, updateInviteCode} from './inviteQueries';
import type {MembershipKey} from './queries';
import {findGroupByInviteCode} from './searchQueries';

export function generateInviteCode(): string {
  return Array.from({length: INVITE_CODE_LENGTH}, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

export async function getInvite({database}: Context, caller: MembershipKey): Promise<Invite> {
  await requireAdmin(database, caller);
  return findInvite(database, caller.groupId);
}

export async function replaceInvite({database}: Context, caller: MembershipKey): Promise<Invite> {
  await requireAdmin(database, caller);
  const code = generateInviteCode();
  // Updating a unique column waits for foreign-key checks on the row, so it must hold no other lock.
  await updateInviteCode(database, caller.groupId, code);
  return {code};
}

export async function getInvitingGroup({database}: Context, {code}: Invite): Promise<GroupSummary> {
  const group = await findGroupByInviteCode(database, code);
  if (!group) {
    throw new HttpError(404, 'invite_code_unknown', `code ${code} belongs to no group`);
  }
  return group;
}

import {PERMISSIONS, type Member, type MemberAccess, type Permission} from './types';

export function hasPermission({role, permissions}: MemberAccess, permission: Permission): boolean {
  return role === 'admin' || permissions.includes(permission);
}

export function hasAnyPermission(access: MemberAccess): boolean {
  return PERMISSIONS.some(permission => hasPermission(access, permission));
}

export function canRemoveMember(actor: MemberAccess, member: MemberAccess): boolean {
  return member.role === 'admin' ? actor.role === 'admin' : hasPermission(actor, 'manage_members');
}

export function isSameAccess(first: MemberAccess, second: MemberAccess): boolean {
  return (
    first.role === second.role &&
    PERMISSIONS.every(
      permission => hasPermission(first, permission) === hasPermission(second, permission),
    )
  );
}

export function isLastAdmin(members: Member[], profileId: string): boolean {
  const admins = members.filter(member => member.role === 'admin');
  return admins.length === 1 && admins[0]!.profileId === profileId;
}

import type {MemberAccess, Permission} from './types';

export function hasPermission({role, permissions}: MemberAccess, permission: Permission): boolean {
  return role === 'admin' || permissions.includes(permission);
}

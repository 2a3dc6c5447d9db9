import {hasAnyPermission, type MemberAccess} from '@tramline/domain';
import type {ReactNode} from 'react';
import {translate} from '@/i18n';
import {Badge} from '../Badge/Badge';

/** Marks an admin or a member with permissions. A regular member has no badge. */
export function AccessBadge({access}: {access: MemberAccess}): ReactNode {
  if (access.role === 'admin') {
    return <Badge tone="primary" label={translate('groups.roles.admin')} />;
  }
  return hasAnyPermission(access) && <Badge label={translate('groups.organiser')} />;
}

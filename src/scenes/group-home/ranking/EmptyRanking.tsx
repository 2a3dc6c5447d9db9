import type {Group} from '@tramline/domain';
import Medal from 'lucide-react-native/icons/medal';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactNode} from 'react';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {translate} from '@/i18n';
import {useGroupNavigation} from '../useGroupNavigation';

export function EmptyRanking({group}: {group: Group}): ReactNode {
  const {openManageGroup, openMatchForm} = useGroupNavigation(group);
  return group.memberCount === 1 ? (
    <EmptyState
      icon={UserPlus}
      title={translate('groups.ranking.inviteTitle')}
      message={translate('groups.ranking.inviteMessage')}
      action={{label: translate('groups.ranking.invite'), onPress: openManageGroup}}
    />
  ) : (
    <EmptyState
      icon={Medal}
      title={translate('groups.ranking.emptyTitle')}
      message={translate('groups.ranking.emptyMessage')}
      action={{label: translate('groups.matches.log'), onPress: openMatchForm}}
    />
  );
}

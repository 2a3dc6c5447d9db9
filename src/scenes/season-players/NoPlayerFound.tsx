import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {translate} from '@/i18n';

export function NoPlayerFound({onClear}: {onClear: () => void}): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title={translate('barrage.manage.noPlayerTitle')}
      message={translate('barrage.manage.noPlayerMessage')}
      action={{label: translate('common.clearSearch'), onPress: onClear}}
    />
  );
}

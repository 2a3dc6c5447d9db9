import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactNode} from 'react';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {translate} from '@/i18n';

/** `onCreate` is given to an organiser only. */
export function NoSeasonState({onCreate}: {onCreate?: () => void}): ReactNode {
  return (
    <EmptyState
      icon={Trophy}
      title={translate('barrage.empty.title')}
      message={translate(onCreate ? 'barrage.empty.organiser' : 'barrage.empty.member')}
      action={onCreate && {label: translate('barrage.manage.newSeason'), onPress: onCreate}}
    />
  );
}

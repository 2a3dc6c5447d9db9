import Bell from 'lucide-react-native/icons/bell';
import type {ReactNode} from 'react';
import {IconButton} from '@/components/IconButton/IconButton';
import {useGetUnreadCountQuery} from '@/data/endpoints/notifications';
import {useOfflineData} from '@/data/hooks';
import {translate} from '@/i18n';
import {useAppNavigation} from '../routes';
import {useRefreshOnFocus} from '../shared/useRefreshOnFocus';

const POLLING_OPTIONS = {pollingInterval: 60_000, skipPollingIfUnfocused: true};

export function InboxButton(): ReactNode {
  const navigation = useAppNavigation();
  useRefreshOnFocus(useGetUnreadCountQuery(undefined, POLLING_OPTIONS));
  const count = useOfflineData('getUnreadCount')?.unreadCount ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={translate('inbox.open', {count})}
      badgeCount={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

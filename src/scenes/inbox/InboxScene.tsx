import Bell from 'lucide-react-native/icons/bell';
import type {ReactNode} from 'react';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {Header} from '@/components/Header/Header';
import {ListGroupItem} from '@/components/ListGroup/ListGroupItem';
import {PageFooter} from '@/components/PageFooter/PageFooter';
import {ListContent} from '@/components/Screen/ListContent';
import {Screen} from '@/components/Screen/Screen';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {translate} from '@/i18n';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {NotificationRow} from './NotificationRow';
import {useInboxViewModel} from './useInboxViewModel';

export function InboxScene(): ReactNode {
  const {notifications, openSubject, goBack} = useInboxViewModel();
  return (
    <Screen>
      <Header title={translate('inbox.title')} onBack={goBack} />
      <OfflineBanner />
      <QueryContent state={notifications} skeleton={<ListSkeleton />}>
        {items => (
          <ListContent
            data={items}
            keyExtractor={item => String(item.id)}
            renderItem={({item, index}) => (
              <ListGroupItem index={index} itemCount={items.length}>
                <NotificationRow notification={item} onPress={() => openSubject(item)} />
              </ListGroupItem>
            )}
            ListEmptyComponent={
              <EmptyState
                icon={Bell}
                title={translate('inbox.emptyTitle')}
                message={translate('inbox.emptyMessage')}
                action={{label: translate('common.goBack'), onPress: goBack}}
              />
            }
            ListFooterComponent={notifications.footer && <PageFooter {...notifications.footer} />}
            onEndReached={notifications.loadNextPage}
            onRefresh={notifications.refresh}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

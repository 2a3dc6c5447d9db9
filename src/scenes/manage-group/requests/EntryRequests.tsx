import type {Group} from '@tramline/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserCheck from 'lucide-react-native/icons/user-check';
import {useState, type ReactNode} from 'react';
import {Icon} from '@/components/Icon/Icon';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {RetryCard} from '@/components/RetryCard/RetryCard';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {EntryRequestRow} from './EntryRequestRow';
import {useEntryRequestsViewModel} from './useEntryRequestsViewModel';

/** A whole club can ask at once, which would push the other controls far down. */
const COLLAPSED_ROW_COUNT = 4;

export function EntryRequests({group}: {group: Group}): ReactNode {
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(false);
  const {requests, rejectSheet, rejection, approveAllSheet, bulkApproval, approveRequest} =
    useEntryRequestsViewModel(group.id);
  if (!requests.data) {
    return requests.error ? (
      <RetryCard
        title={translate('groupAdmin.requests.title')}
        error={requests.error}
        onRetry={requests.refresh}
      />
    ) : (
      <ListSkeleton rowCount={2} />
    );
  }
  const {items} = requests.data;
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  const approveAllAction = {
    label: translate('groupAdmin.requests.approveAll'),
    onPress: () => approveAllSheet.open(items),
  };

  return (
    <>
      <SectionHeader
        title={translate('groupAdmin.requests.title')}
        action={items.length > 1 && isOnline ? approveAllAction : undefined}
      />
      <ListGroup>
        {items.length === 0 && (
          <ListRow
            leading={<IconTile icon={UserCheck} tone="primary" />}
            title={translate('groupAdmin.requests.emptyTitle')}
            subtitle={translate('groupAdmin.requests.emptyMessage')}
          />
        )}
        {visibleItems.map(request => (
          <EntryRequestRow
            key={request.profileId}
            request={request}
            onApprove={() => approveRequest(request)}
            onReject={() => rejectSheet.open(request)}
          />
        ))}
        {visibleItems.length < items.length && (
          <ListRow
            title={translate('groupAdmin.requests.showAll', {count: items.length})}
            titleColor="primaryText"
            trailing={<Icon icon={ChevronDown} color="primaryText" />}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      <ConfirmSheet
        controller={rejectSheet}
        title={translate('groupAdmin.requests.rejectTitle', {
          name: rejectSheet.payload?.displayName,
        })}
        message={translate('groupAdmin.requests.rejectMessage')}
        confirmLabel={translate('groupAdmin.requests.reject')}
        isLoading={rejection.isSubmitting}
        onConfirm={() => rejection.submit(rejectSheet.payload!)}
      />
      <ConfirmSheet
        controller={approveAllSheet}
        title={translate('groupAdmin.requests.approveAllTitle')}
        message={translate('groupAdmin.requests.approveAllMessage')}
        confirmLabel={translate('groupAdmin.requests.approveCount', {
          count: approveAllSheet.payload?.length,
        })}
        confirmVariant="primary"
        isLoading={bulkApproval.isSubmitting}
        onConfirm={() => bulkApproval.submit(approveAllSheet.payload!)}
      />
    </>
  );
}

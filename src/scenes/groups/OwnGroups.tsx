import type {Group} from '@tramline/domain';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {Badge} from '@/components/Badge/Badge';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {GroupAvatar} from '@/components/GroupAvatar/GroupAvatar';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {useSheet} from '@/components/Sheet/useSheet';
import {translate} from '@/i18n';
import {formatGroupCaption} from '@/i18n/groupText';
import {FeaturedGroupCard} from './FeaturedGroupCard';
import {PendingRequestSheet} from './PendingRequestSheet';
import type {GroupsViewModel} from './useGroupsViewModel';

interface OwnGroupsProps {
  groups: Group[];
  viewModel: GroupsViewModel;
}

function renderStatusBadge({membershipStatus, requestCount}: Group): ReactNode {
  if (membershipStatus === 'pending') {
    return <Badge tone="warning" icon={Clock} label={translate('groups.request.pending')} />;
  }
  const label = translate('groups.request.count', {count: requestCount});
  return requestCount > 0 ? <Badge tone="primary" label={label} /> : undefined;
}

export function OwnGroups({groups, viewModel}: OwnGroupsProps): ReactNode {
  const pendingSheet = useSheet<Group>();
  // Search results are all rows, so that more of them fit above the keyboard.
  const featuredGroup = viewModel.isSearching
    ? undefined
    : groups.find(group => group.membershipStatus === 'active');

  return (
    <>
      {groups.length > 0 && <SectionHeader title={translate('groups.myGroups')} />}
      {groups.length === 0 && !viewModel.isSearching && (
        <EmptyState
          icon={Users}
          title={translate('groups.emptyTitle')}
          message={translate('groups.emptyMessage')}
          action={{label: translate('groups.startGroup'), onPress: viewModel.openGroupForm}}
        />
      )}
      {featuredGroup && (
        <FeaturedGroupCard
          group={featuredGroup}
          onPress={() => viewModel.openGroup(featuredGroup)}
        />
      )}
      <ListGroup>
        {groups
          .filter(group => group !== featuredGroup)
          .map(group => (
            <ListRow
              key={group.id}
              leading={<GroupAvatar group={group} />}
              title={group.name}
              subtitle={formatGroupCaption(group)}
              trailing={renderStatusBadge(group)}
              onPress={() =>
                group.membershipStatus === 'pending'
                  ? pendingSheet.open(group)
                  : viewModel.openGroup(group)
              }
            />
          ))}
      </ListGroup>
      <PendingRequestSheet controller={pendingSheet} />
    </>
  );
}

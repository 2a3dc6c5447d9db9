import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';
import {Card} from '@/components/Card/Card';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {RetryCard} from '@/components/RetryCard/RetryCard';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import type {GroupsViewModel} from './useGroupsViewModel';

/** Takes the position of the public groups while they are loading, failed or empty. */
export function PublicGroupsFallback({viewModel}: {viewModel: GroupsViewModel}): ReactNode {
  const {data, error, refresh} = viewModel.publicGroups;
  if (!data) {
    return error ? <RetryCard error={error} onRetry={refresh} /> : <ListSkeleton rowCount={3} />;
  }
  if (viewModel.isSearching && viewModel.ownGroups.data?.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title={translate('groups.noResultsTitle')}
        message={translate('groups.noResultsMessage')}
        action={{
          label: translate('groups.resetSearch'),
          onPress: () => viewModel.setSearchText(''),
        }}
      />
    );
  }
  return (
    <Card>
      <Text color="textMuted" isCentered>
        {translate('groups.noOtherGroups')}
      </Text>
    </Card>
  );
}

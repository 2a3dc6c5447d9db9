import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {TabHeader} from '@/components/Header/Header';
import {IconButton} from '@/components/IconButton/IconButton';
import {MatchListSkeleton} from '@/components/MatchCard/MatchListSkeleton';
import {MatchList} from '@/components/MatchList/MatchList';
import {Screen, ScreenToolbar} from '@/components/Screen/Screen';
import {SearchField} from '@/components/TextField/SearchField';
import {translate} from '@/i18n';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {FilterChips} from './FilterChips';
import {FilterSheet} from './FilterSheet';
import {useMatchHistoryViewModel} from './useMatchHistoryViewModel';

export function MatchHistoryScene(): ReactNode {
  const viewModel = useMatchHistoryViewModel();
  const {history, searchText, setSearchText} = viewModel;

  const emptyState =
    viewModel.filterCount > 0 || viewModel.filters.search ? (
      <EmptyState
        icon={Search}
        title={translate('history.noResultsTitle')}
        message={translate('history.noResultsMessage')}
        action={{label: translate('history.resetFilters'), onPress: viewModel.resetFilters}}
      />
    ) : (
      <EmptyState
        icon={Plus}
        title={translate('history.emptyTitle')}
        message={translate('history.emptyMessage')}
        action={{label: translate('history.logFirstMatch'), onPress: viewModel.openMatchForm}}
      />
    );

  return (
    <Screen>
      <TabHeader title={translate('history.title')}>
        {searchText === null ? (
          <IconButton
            icon={Search}
            label={translate('history.search')}
            onPress={() => setSearchText('')}
          />
        ) : (
          <IconButton
            icon={X}
            label={translate('history.closeSearch')}
            onPress={() => setSearchText(null)}
          />
        )}
        <IconButton
          icon={SlidersHorizontal}
          label={translate('history.filterTitle')}
          badgeCount={viewModel.filterCount}
          onPress={viewModel.filterSheet.open}
        />
      </TabHeader>
      <ScreenToolbar>
        {searchText !== null && (
          <SearchField
            autoFocus
            label={translate('history.searchLabel')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        <FilterChips viewModel={viewModel} />
      </ScreenToolbar>
      <OfflineBanner />
      <QueryContent state={history} skeleton={<MatchListSkeleton />}>
        {({matches}) => (
          <MatchList
            matches={matches}
            ownProfileId={viewModel.profileId}
            scrollResetKey={viewModel.scrollResetKey}
            emptyState={emptyState}
            footer={history.footer}
            onPressMatch={viewModel.openMatch}
            onEndReached={history.loadNextPage}
            onRefresh={history.refresh}
          />
        )}
      </QueryContent>
      <FilterSheet viewModel={viewModel} />
    </Screen>
  );
}

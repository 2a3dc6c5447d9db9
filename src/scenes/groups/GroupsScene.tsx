import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {TabHeader} from '@/components/Header/Header';
import {Column} from '@/components/Layout/Layout';
import {ListGroupItem} from '@/components/ListGroup/ListGroupItem';
import {PageFooter} from '@/components/PageFooter/PageFooter';
import {ListContent} from '@/components/Screen/ListContent';
import {Screen, ScreenToolbar} from '@/components/Screen/Screen';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {ListSkeleton, Skeleton} from '@/components/Skeleton/Skeleton';
import {SearchField} from '@/components/TextField/SearchField';
import {translate} from '@/i18n';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {OwnGroups} from './OwnGroups';
import {PublicGroupRow} from './PublicGroupRow';
import {PublicGroupsFallback} from './PublicGroupsFallback';
import {styles} from './styles';
import {useGroupsViewModel} from './useGroupsViewModel';

export function GroupsScene(): ReactNode {
  const viewModel = useGroupsViewModel();
  const {publicGroups} = viewModel;
  const publicItems = publicGroups.data ?? [];

  return (
    <Screen>
      <TabHeader title={translate('groups.title')}>
        <Button
          variant="secondary"
          size="small"
          icon={Plus}
          label={translate('groups.create')}
          onPress={viewModel.openGroupForm}
        />
      </TabHeader>
      <ScreenToolbar>
        <SearchField
          label={translate('groups.searchLabel')}
          value={viewModel.searchText}
          onChangeText={viewModel.setSearchText}
        />
      </ScreenToolbar>
      <OfflineBanner message={translate('groups.offline')} />
      <QueryContent
        state={viewModel.ownGroups}
        skeleton={
          <>
            <Skeleton height={140} />
            <ListSkeleton rowCount={4} />
          </>
        }>
        {ownGroups => (
          <ListContent
            scrollResetKey={viewModel.searchText}
            data={publicItems}
            keyExtractor={group => group.id}
            renderItem={({item, index}) => (
              <ListGroupItem index={index} itemCount={publicItems.length}>
                {/* The key keeps a recycled row from showing another group's request in progress. */}
                <PublicGroupRow key={item.id} group={item} />
              </ListGroupItem>
            )}
            ListHeaderComponent={
              <Column gap="md" style={styles.listHeader}>
                <OwnGroups groups={ownGroups} viewModel={viewModel} />
                <SectionHeader
                  title={translate('groups.publicGroups')}
                  action={{
                    label: translate('groups.useInviteCode'),
                    onPress: viewModel.openJoinForm,
                  }}
                />
              </Column>
            }
            ListEmptyComponent={<PublicGroupsFallback viewModel={viewModel} />}
            ListFooterComponent={publicGroups.footer && <PageFooter {...publicGroups.footer} />}
            onEndReached={publicGroups.loadNextPage}
            onRefresh={viewModel.refresh}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

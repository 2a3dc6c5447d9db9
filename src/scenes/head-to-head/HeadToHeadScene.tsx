import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import type {ReactNode} from 'react';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {Header} from '@/components/Header/Header';
import {HeadToHeadCard} from '@/components/HeadToHeadCard/HeadToHeadCard';
import {IconButton} from '@/components/IconButton/IconButton';
import {MatchListSkeleton} from '@/components/MatchCard/MatchListSkeleton';
import {MatchList} from '@/components/MatchList/MatchList';
import {Screen, ScreenToolbar} from '@/components/Screen/Screen';
import {translate} from '@/i18n';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {useHeadToHeadViewModel} from './useHeadToHeadViewModel';

export function HeadToHeadScene(): ReactNode {
  const viewModel = useHeadToHeadViewModel();
  const {ownPlayer, opponent, headToHead, history, openOpponent} = viewModel;

  return (
    <Screen>
      <Header title={opponent.displayName} onBack={viewModel.goBack}>
        {openOpponent && (
          <IconButton
            icon={User}
            label={translate('statistics.headToHead.openPlayer')}
            onPress={openOpponent}
          />
        )}
      </Header>
      <OfflineBanner />
      {headToHead && (
        <ScreenToolbar>
          <HeadToHeadCard ownPlayer={ownPlayer} headToHead={headToHead} />
        </ScreenToolbar>
      )}
      <QueryContent state={history} skeleton={<MatchListSkeleton />}>
        {({matches}) => (
          <MatchList
            matches={matches}
            ownProfileId={ownPlayer.profileId}
            emptyState={
              <EmptyState
                icon={Plus}
                title={translate('statistics.headToHead.emptyTitle')}
                message={translate('statistics.headToHead.emptyMessage', {
                  name: opponent.displayName,
                })}
                action={{label: translate('statistics.logMatch'), onPress: viewModel.openMatchForm}}
              />
            }
            footer={history.footer}
            onPressMatch={viewModel.openMatch}
            onEndReached={history.loadNextPage}
            onRefresh={history.refresh}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

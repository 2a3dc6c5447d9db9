import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {Header} from '@/components/Header/Header';
import {IconButton} from '@/components/IconButton/IconButton';
import {Screen} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {Skeleton, SkeletonGroup} from '@/components/Skeleton/Skeleton';
import {translate} from '@/i18n';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {MatchActions} from './MatchActions';
import {MatchFacts} from './MatchFacts';
import {MatchPlayers} from './MatchPlayers';
import {ReviewFooter} from './review/ReviewFooter';
import {ReviewNotice} from './review/ReviewNotice';
import {ScoreCard} from './ScoreCard';
import {SyncNotice} from './SyncNotice';
import {useMatchDetailViewModel} from './useMatchDetailViewModel';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton height={216} />
    <Skeleton height={130} />
    <Skeleton height={130} />
  </SkeletonGroup>
);

export function MatchDetailScene(): ReactNode {
  const viewModel = useMatchDetailViewModel();
  const {matchState, profileId} = viewModel;
  const loadedMatch = matchState.data;

  return (
    <Screen>
      <Header title={translate('matchDetail.title')} onBack={viewModel.goBack}>
        {loadedMatch && (
          <IconButton
            icon={Share}
            label={translate('common.share')}
            onPress={() => viewModel.shareMatch(loadedMatch)}
          />
        )}
      </Header>
      {!loadedMatch?.syncStatus && <OfflineBanner />}
      <QueryContent state={matchState} skeleton={SKELETON}>
        {match => (
          <ScrollContent key={match.id} onRefresh={matchState.refresh}>
            <ScoreCard match={match} profileId={profileId} />
            <SyncNotice matchId={match.id} />
            <ReviewNotice match={match} profileId={profileId} />
            <MatchFacts match={match} profileId={profileId} />
            <MatchPlayers match={match} />
            <MatchActions match={match} viewModel={viewModel} />
          </ScrollContent>
        )}
      </QueryContent>
      {loadedMatch && (
        <ReviewFooter match={loadedMatch} onEdit={() => viewModel.editMatch(loadedMatch)} />
      )}
    </Screen>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {Header} from '@/components/Header/Header';
import {HeadToHeadCard} from '@/components/HeadToHeadCard/HeadToHeadCard';
import {LevelHistoryCard} from '@/components/LevelChart/LevelHistoryCard';
import {MatchCard} from '@/components/MatchCard/MatchCard';
import {Screen} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {Skeleton, SkeletonGroup} from '@/components/Skeleton/Skeleton';
import {TotalsTiles} from '@/components/StatTile/TotalsTiles';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {PlayerCard} from './PlayerCard';
import {usePlayerDetailViewModel} from './usePlayerDetailViewModel';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton height={104} />
    <Skeleton height={70} />
    <Skeleton height={106} />
    <Skeleton height={290} />
  </SkeletonGroup>
);

export function PlayerDetailScene(): ReactNode {
  const viewModel = usePlayerDetailViewModel();
  const {playerState, ownPlayer, ownHeadToHead} = viewModel;

  return (
    <Screen>
      <Header title={translate('statistics.player.title')} onBack={viewModel.goBack} />
      <OfflineBanner />
      <QueryContent state={playerState} skeleton={SKELETON}>
        {player => (
          <ScrollContent onRefresh={playerState.refresh}>
            <PlayerCard player={player} />
            <TotalsTiles totals={player} />
            {ownHeadToHead && (
              <HeadToHeadCard
                ownPlayer={ownPlayer}
                headToHead={ownHeadToHead}
                onPress={() => viewModel.openHeadToHead(ownHeadToHead.opponent)}
              />
            )}
            <LevelHistoryCard level={player.level} history={player.levelHistory} />
            {player.recentMatches.length === 0 ? (
              <EmptyState
                icon={Plus}
                title={translate('statistics.player.emptyTitle')}
                message={translate('statistics.player.emptyMessage')}
                action={{label: translate('statistics.logMatch'), onPress: viewModel.openMatchForm}}
              />
            ) : (
              <SectionHeader
                title={translate('statistics.player.lastMatches', {
                  count: player.recentMatches.length,
                })}
              />
            )}
            {player.recentMatches.map(match => (
              <MatchCard
                key={match.id}
                match={match}
                ownProfileId={ownPlayer.profileId}
                viewedProfileId={player.profileId}
                onPress={viewModel.openMatch}
              />
            ))}
            {ownHeadToHead && player.winRate !== null && (
              <Text variant="caption" color="textMuted" isCentered>
                {translate('statistics.player.hiddenMatches')}
              </Text>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

import {findLatestSeason} from '@tramline/domain';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactNode} from 'react';
import {Header} from '@/components/Header/Header';
import {IconButton} from '@/components/IconButton/IconButton';
import {Screen, ScreenToolbar} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {Skeleton, SkeletonGroup} from '@/components/Skeleton/Skeleton';
import {translate} from '@/i18n';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {DivisionChips} from './DivisionChips';
import {DivisionContent} from './DivisionContent';
import {DraftList} from './DraftList';
import {OfflineFixtures} from './fixtures/OfflineFixtures';
import {NextSeasonRow} from './NextSeasonRow';
import {NoSeasonState} from './NoSeasonState';
import {SeasonSelector} from './SeasonSelector';
import {ShareSheet} from './ShareSheet';
import {useBarrageViewModel, type BarrageViewModel} from './useBarrageViewModel';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton width="55%" height={44} />
    <Skeleton height={36} />
    <Skeleton height={330} />
    <Skeleton width="40%" height={24} />
    <Skeleton height={130} />
  </SkeletonGroup>
);

function BarrageContent({viewModel}: {viewModel: BarrageViewModel}): ReactNode {
  const {seasonsState, division, offlineFixtures, isOrganiser} = viewModel;
  if (offlineFixtures.length > 0) {
    return <OfflineFixtures fixtures={offlineFixtures} />;
  }
  return (
    <QueryContent state={seasonsState} skeleton={SKELETON}>
      {({summaries, season}) =>
        season && division ? (
          <>
            <ScreenToolbar>
              <SeasonSelector season={season} summaries={summaries} viewModel={viewModel} />
              <DivisionChips
                divisions={season.divisions}
                selectedRank={division.rank}
                onSelect={viewModel.selectDivision}
              />
            </ScreenToolbar>
            <DivisionContent
              key={`${season.id}/${division.rank}`}
              season={season}
              division={division}
              onRefresh={seasonsState.refresh}>
              {isOrganiser &&
                season.status === 'closed' &&
                season.id === findLatestSeason(summaries)?.id && (
                  <NextSeasonRow summaries={summaries} onCreate={viewModel.openSeasonForm} />
                )}
            </DivisionContent>
            <ShareSheet season={season} division={division} viewModel={viewModel} />
          </>
        ) : (
          <ScrollContent onRefresh={seasonsState.refresh}>
            {isOrganiser && <DraftList seasons={summaries} />}
            <NoSeasonState onCreate={isOrganiser ? viewModel.openSeasonForm : undefined} />
          </ScrollContent>
        )
      }
    </QueryContent>
  );
}

export function BarrageScene(): ReactNode {
  const viewModel = useBarrageViewModel();
  const season = viewModel.seasonsState.data?.season;

  return (
    <Screen>
      <Header title={translate('barrage.title')} onBack={viewModel.goBack}>
        {season && (
          <IconButton
            icon={Share}
            label={translate('barrage.share.title')}
            onPress={() => viewModel.requestShare(season)}
          />
        )}
        {viewModel.isOrganiser && (
          <IconButton
            icon={SlidersHorizontal}
            label={translate('barrage.manage.title')}
            onPress={viewModel.openManageSeasons}
          />
        )}
      </Header>
      <OfflineBanner message={translate('barrage.offline')} />
      <BarrageContent viewModel={viewModel} />
    </Screen>
  );
}

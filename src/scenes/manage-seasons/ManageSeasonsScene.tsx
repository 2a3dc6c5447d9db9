import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactNode} from 'react';
import {Header} from '@/components/Header/Header';
import {IconButton} from '@/components/IconButton/IconButton';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {Screen} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {Skeleton, SkeletonGroup} from '@/components/Skeleton/Skeleton';
import {translate} from '@/i18n';
import {formatSeasonDates} from '@/i18n/seasonText';
import {DraftList} from '../barrage/DraftList';
import {NextSeasonRow} from '../barrage/NextSeasonRow';
import {NoSeasonState} from '../barrage/NoSeasonState';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {ActiveSeasonTools} from './ActiveSeasonTools';
import {useManageSeasonsViewModel} from './useManageSeasonsViewModel';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton height={170} />
    <Skeleton height={260} />
    <Skeleton height={130} />
  </SkeletonGroup>
);

export function ManageSeasonsScene(): ReactNode {
  const viewModel = useManageSeasonsViewModel();
  const {seasonsState, closedSeasons, hasDrafts} = viewModel;

  return (
    <Screen>
      <Header title={translate('barrage.manage.title')} onBack={viewModel.goBack}>
        {!!seasonsState.data?.season && (
          <IconButton
            icon={Plus}
            label={translate('barrage.manage.newSeason')}
            onPress={viewModel.openSeasonForm}
          />
        )}
      </Header>
      <OfflineBanner message={translate('common.offlineActions')} />
      <QueryContent state={seasonsState} skeleton={SKELETON}>
        {({summaries, season}) => (
          <ScrollContent onRefresh={seasonsState.refresh}>
            {!season && <NoSeasonState onCreate={viewModel.openSeasonForm} />}
            {season?.status === 'active' && (
              <ActiveSeasonTools season={season} viewModel={viewModel} />
            )}
            {season?.status === 'closed' && !hasDrafts && (
              <NextSeasonRow summaries={summaries} onCreate={viewModel.openSeasonForm} />
            )}
            {hasDrafts && <SectionHeader title={translate('barrage.manage.drafts')} />}
            <DraftList seasons={summaries} />
            {closedSeasons.length > 0 && (
              <SectionHeader title={translate('barrage.manage.pastSeasons')} />
            )}
            <ListGroup>
              {closedSeasons.map(summary => (
                <ListRow
                  key={summary.id}
                  leading={<IconTile icon={Trophy} />}
                  title={summary.name}
                  subtitle={formatSeasonDates(summary)}
                  onPress={() => viewModel.openBarrage(summary.id)}
                />
              ))}
            </ListGroup>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

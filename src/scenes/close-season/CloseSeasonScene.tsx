import {listSeasonFixtures, type Season} from '@tramline/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {Banner} from '@/components/Banner/Banner';
import {Button} from '@/components/Button/Button';
import {Header} from '@/components/Header/Header';
import {Column} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {Screen, ScreenFooter} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {SwitchRow} from '@/components/SwitchRow/SwitchRow';
import {Text} from '@/components/Text/Text';
import {useGetSeasonQuery} from '@/data/endpoints/seasons';
import {translate} from '@/i18n';
import {formatProgress, formatSeasonDates} from '@/i18n/seasonText';
import {UnconfirmedResultRow} from '../barrage/fixtures/UnconfirmedResultRow';
import {MovementList} from '../barrage/standings/MovementList';
import {useAppNavigation, useRouteParams} from '../routes';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {useQueryState} from '../shared/useQueryState';
import {useCloseSeasonViewModel} from './useCloseSeasonViewModel';

interface ClosingPreviewProps {
  season: Season;
  onRefresh: () => Promise<unknown>;
}

function ClosingPreview({season, onRefresh}: ClosingPreviewProps): ReactNode {
  const viewModel = useCloseSeasonViewModel(season);
  const {unconfirmedFixtures, openFixtureCount} = viewModel;

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <Column>
          <Text variant="title" numberOfLines={2}>
            {season.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${formatSeasonDates(season)} · ${formatProgress(listSeasonFixtures(season))}`}
          </Text>
        </Column>
        {unconfirmedFixtures.length > 0 && (
          <>
            <SectionHeader title={translate('barrage.close.unconfirmed')} />
            <ListGroup>
              {unconfirmedFixtures.map(fixture => (
                <UnconfirmedResultRow key={fixture.id} season={season} fixture={fixture} />
              ))}
              <SwitchRow
                title={translate('barrage.close.exclude')}
                subtitle={translate('barrage.close.excludeHint')}
                isOn={viewModel.isExcluding}
                onChange={viewModel.setExcluding}
              />
            </ListGroup>
          </>
        )}
        {openFixtureCount > 0 && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            message={translate('barrage.close.openFixtures', {count: openFixtureCount})}
          />
        )}
        <MovementList title={translate('barrage.close.whoMoves')} season={season} />
      </ScrollContent>
      <ScreenFooter>
        {viewModel.showsUnconfirmedError && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            message={translate('barrage.close.unconfirmedError')}
          />
        )}
        <Button
          label={translate('barrage.close.title')}
          isDisabled={!viewModel.isOnline}
          isLoading={viewModel.isSubmitting}
          onPress={viewModel.requestConfirmation}
        />
      </ScreenFooter>
      <ConfirmSheet
        controller={viewModel.confirmSheet}
        title={translate('barrage.close.confirmTitle', {name: season.name})}
        message={translate('barrage.close.confirmMessage')}
        confirmLabel={translate('barrage.close.confirm')}
        onConfirm={viewModel.submit}
      />
    </>
  );
}

export function CloseSeasonScene(): ReactNode {
  const {seasonId} = useRouteParams<'CloseSeason'>();
  const navigation = useAppNavigation();
  const seasonState = useQueryState(useGetSeasonQuery(seasonId));
  return (
    <Screen>
      <Header title={translate('barrage.close.title')} onBack={navigation.goBack} />
      <OfflineBanner message={translate('common.offlineActions')} />
      <QueryContent state={seasonState} skeleton={<ListSkeleton />}>
        {season => <ClosingPreview season={season} onRefresh={seasonState.refresh} />}
      </QueryContent>
    </Screen>
  );
}

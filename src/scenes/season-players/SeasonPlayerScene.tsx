import {
  countDecidedFixtures,
  findPlayerDivision,
  findStanding,
  listPlayerFixtures,
  type Season,
} from '@tramline/domain';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {Badge} from '@/components/Badge/Badge';
import {Button} from '@/components/Button/Button';
import {Card} from '@/components/Card/Card';
import {Header} from '@/components/Header/Header';
import {Column, Row} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ProgressBar} from '@/components/ProgressBar/ProgressBar';
import {Screen} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatDivisionPosition, formatProgress} from '@/i18n/seasonText';
import {FixtureRow} from '../barrage/fixtures/FixtureRow';
import {FixtureSheet} from '../barrage/fixtures/FixtureSheet';
import {useFixtureActions} from '../barrage/fixtures/useFixtureActions';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {useSeasonPlayerViewModel, type SeasonPlayerViewModel} from './useSeasonPlayerViewModel';

function PlayerFixtures({
  season,
  viewModel,
}: {
  season: Season;
  viewModel: SeasonPlayerViewModel;
}): ReactNode {
  const {profileId, withdrawalSheet, withdrawal} = viewModel;
  const fixtureActions = useFixtureActions(season);
  const division = findPlayerDivision(season, profileId)!;
  const {player, rank, points, isWithdrawn} = findStanding(division, profileId)!;
  const fixtures = listPlayerFixtures(division, profileId);

  return (
    <ScrollContent onRefresh={viewModel.seasonState.refresh}>
      <Card>
        <Row gap="md">
          <Avatar player={player} size={52} />
          <Column isFlexible>
            <Text variant="heading" numberOfLines={2}>
              {player.displayName}
            </Text>
            <Text variant="caption" color="textMuted">
              {`${formatDivisionPosition(rank, division.rank)} · ${translate('barrage.pointCount', {count: points})}`}
            </Text>
          </Column>
        </Row>
        <ProgressBar fraction={countDecidedFixtures(fixtures) / fixtures.length} />
        <Row>
          <Column isFlexible>
            <Text variant="caption" color="textMuted">
              {formatProgress(fixtures)}
            </Text>
          </Column>
          {isWithdrawn && <Badge tone="danger" label={translate('barrage.withdrawn')} />}
        </Row>
      </Card>
      <SectionHeader title={translate('barrage.fixtures.all')} />
      <ListGroup>
        {fixtures.map(fixture => (
          <FixtureRow
            key={fixture.id}
            season={season}
            fixture={fixture}
            onPress={fixtureActions.getPressHandler(fixture)}
          />
        ))}
      </ListGroup>
      {season.status === 'active' && !isWithdrawn && (
        <Button
          variant="danger"
          icon={UserMinus}
          label={translate('barrage.withdrawal.action')}
          isDisabled={!viewModel.isOnline}
          onPress={withdrawalSheet.open}
        />
      )}
      <FixtureSheet season={season} actions={fixtureActions} />
      <ConfirmSheet
        controller={withdrawalSheet}
        title={translate('barrage.withdrawal.title', {name: player.displayName})}
        message={translate('barrage.withdrawal.message')}
        confirmLabel={translate('barrage.withdrawal.confirm')}
        isLoading={withdrawal.isSubmitting}
        onConfirm={withdrawal.submit}
      />
    </ScrollContent>
  );
}

/** One player's season, with the organiser's tools for it. */
export function SeasonPlayerScene(): ReactNode {
  const viewModel = useSeasonPlayerViewModel();
  const {seasonState} = viewModel;
  return (
    <Screen>
      <Header
        title={seasonState.data?.name ?? translate('barrage.season')}
        onBack={viewModel.goBack}
      />
      <OfflineBanner message={translate('common.offlineActions')} />
      <QueryContent state={seasonState} skeleton={<ListSkeleton />}>
        {season => <PlayerFixtures season={season} viewModel={viewModel} />}
      </QueryContent>
    </Screen>
  );
}

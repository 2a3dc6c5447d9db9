import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Power from 'lucide-react-native/icons/power';
import type {ReactNode} from 'react';
import {Badge} from '@/components/Badge/Badge';
import {Banner} from '@/components/Banner/Banner';
import {CourtCard} from '@/components/CourtCard/CourtCard';
import {Header} from '@/components/Header/Header';
import {IconButton} from '@/components/IconButton/IconButton';
import {IconTile} from '@/components/IconTile/IconTile';
import {Column, Row} from '@/components/Layout/Layout';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {Screen} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {Skeleton, SkeletonGroup} from '@/components/Skeleton/Skeleton';
import {SurfaceSwatch} from '@/components/SurfaceMark/SurfaceMark';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {formatDateTimeRange} from '@/i18n/groupTime';
import {formatDuration, formatOpeningHours} from '@/i18n/reservationText';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {CourtActivation} from './CourtActivation';
import {
  useCourtDetailViewModel,
  type CourtDetail,
  type CourtDetailViewModel,
} from './useCourtDetailViewModel';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton height={132} />
    <Skeleton height={130} />
  </SkeletonGroup>
);

function CourtSummary({detail: {court, futureBookingCount}}: {detail: CourtDetail}): ReactNode {
  const facts = [
    translate('courts.slotsOf', {duration: formatDuration(court.slotMinutes)}),
    translate('courts.bookingCount', {count: futureBookingCount}),
  ];
  return (
    <CourtCard>
      <Column gap="lg">
        <Row>
          <SurfaceSwatch surface={court.surface} />
          <Column isFlexible>
            <Text variant="overline" color="onCourtMuted">
              {translate(`courts.surfaces.${court.surface}`)}
            </Text>
          </Column>
          <Badge
            tone={court.active ? 'primary' : 'danger'}
            label={translate(court.active ? 'courts.active' : 'courts.inactive')}
          />
        </Row>
        <Column gap="xs">
          <Text variant="title" color="onCourt">
            {formatOpeningHours(court)}
          </Text>
          <Text color="onCourtMuted">{facts.join(' · ')}</Text>
        </Column>
      </Column>
    </CourtCard>
  );
}

function BlockList({
  detail,
  viewModel,
}: {
  detail: CourtDetail;
  viewModel: CourtDetailViewModel;
}): ReactNode {
  return (
    <>
      <SectionHeader title={translate('courts.blocks')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Plus} tone="primary" />}
          title={translate('courts.addBlock')}
          subtitle={translate('courts.addBlockHint')}
          onPress={() => viewModel.addBlock(detail)}
        />
        {detail.blocks.map(block => (
          <ListRow
            key={block.id}
            leading={<IconTile icon={Ban} tone="warning" />}
            title={block.blockReason!}
            subtitle={formatDateTimeRange(block, detail.today)}
            onPress={() => viewModel.openBlock(block.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function CourtDetailScene(): ReactNode {
  const viewModel = useCourtDetailViewModel();
  const {detailState} = viewModel;
  const loadedCourt = detailState.data?.court;

  return (
    <Screen>
      <Header title={loadedCourt?.name ?? translate('courts.court')} onBack={viewModel.goBack}>
        {loadedCourt && (
          <IconButton
            icon={Pencil}
            label={translate('courts.editCourt')}
            onPress={() => viewModel.editCourt(loadedCourt)}
          />
        )}
      </Header>
      <OfflineBanner message={translate('common.offlineActions')} />
      <QueryContent state={detailState} skeleton={SKELETON}>
        {detail => (
          <ScrollContent onRefresh={detailState.refresh}>
            <CourtSummary detail={detail} />
            {detail.court.active ? (
              <BlockList detail={detail} viewModel={viewModel} />
            ) : (
              <Banner tone="neutral" icon={Power} message={translate('courts.inactiveHint')} />
            )}
            <CourtActivation court={detail.court} viewModel={viewModel} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type {ReactNode} from 'react';
import {EmptyState} from '@/components/EmptyState/EmptyState';
import {Header} from '@/components/Header/Header';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {Screen} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {SectionHeader} from '@/components/SectionHeader/SectionHeader';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {translate} from '@/i18n';
import {formatReservationTime} from '@/i18n/reservationText';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import type {OwnReservations} from './useOwnReservations';
import {useReservationsViewModel, type ReservationsViewModel} from './useReservationsViewModel';

const SECTION_TILES = {
  upcoming: {icon: Calendar, tone: 'info'},
  finished: {icon: CalendarCheck, tone: 'neutral'},
} as const;
const SCORE_TILE = {icon: ClipboardPen, tone: 'primary'} as const;

interface ReservationSectionProps {
  section: keyof OwnReservations;
  viewModel: ReservationsViewModel;
}

function ReservationSection({section, viewModel}: ReservationSectionProps): ReactNode {
  if (viewModel[section].length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translate(`agenda.sections.${section}`)} />
      <ListGroup>
        {viewModel[section].map(reservation => {
          const needsScore = section === 'finished' && !viewModel.findMatch(reservation);
          const detail = needsScore ? translate('agenda.noScoreYet') : reservation.groupName;
          return (
            <ListRow
              key={reservation.id}
              leading={<IconTile {...(needsScore ? SCORE_TILE : SECTION_TILES[section])} />}
              title={formatReservationTime(reservation, viewModel.now)}
              subtitle={`${reservation.courtName} · ${detail}`}
              onPress={() => viewModel.openReservation(reservation)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}

export function ReservationsScene(): ReactNode {
  const viewModel = useReservationsViewModel();

  return (
    <Screen>
      <Header title={translate('agenda.myBookings')} onBack={viewModel.goBack} />
      <OfflineBanner />
      <QueryContent state={viewModel.listState} skeleton={<ListSkeleton rowCount={3} />}>
        {({items}) => (
          <ScrollContent onRefresh={viewModel.listState.refresh}>
            {items.length === 0 && (
              <EmptyState
                icon={Calendar}
                title={translate('agenda.noBookingsTitle')}
                message={translate('agenda.noBookingsMessage')}
                action={{label: translate('agenda.findSlot'), onPress: viewModel.goBack}}
              />
            )}
            <ReservationSection section="upcoming" viewModel={viewModel} />
            <ReservationSection section="finished" viewModel={viewModel} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

import CalendarX from 'lucide-react-native/icons/calendar-x';
import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {Banner} from '@/components/Banner/Banner';
import {Header} from '@/components/Header/Header';
import {IconButton} from '@/components/IconButton/IconButton';
import {Screen} from '@/components/Screen/Screen';
import {ScrollContent} from '@/components/Screen/ScrollContent';
import {ConfirmSheet} from '@/components/Sheet/ConfirmSheet';
import {Skeleton, SkeletonGroup} from '@/components/Skeleton/Skeleton';
import {translate} from '@/i18n';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryContent} from '../shared/QueryContent';
import {ReservationCard} from './ReservationCard';
import {ReservationFacts} from './ReservationFacts';
import {ReservationFooter} from './ReservationFooter';
import {getReservationKind} from './reservationPhase';
import {useReservationDetailViewModel} from './useReservationDetailViewModel';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton height={132} />
    <Skeleton height={130} />
    <Skeleton height={66} />
  </SkeletonGroup>
);

export function ReservationDetailScene(): ReactNode {
  const viewModel = useReservationDetailViewModel();
  const {reservationState, cancellation} = viewModel;
  const loadedReservation = reservationState.data;
  const kind = loadedReservation ? getReservationKind(loadedReservation) : 'booking';

  return (
    <Screen>
      <Header title={translate(`agenda.kinds.${kind}`)} onBack={viewModel.goBack}>
        {kind === 'booking' && loadedReservation?.status === 'active' && (
          <IconButton
            icon={Share}
            label={translate('common.share')}
            onPress={() => viewModel.shareReservation(loadedReservation)}
          />
        )}
      </Header>
      <OfflineBanner message={translate('common.offlineActions')} />
      <QueryContent state={reservationState} skeleton={SKELETON}>
        {reservation => (
          <>
            <ScrollContent onRefresh={reservationState.refresh}>
              <ReservationCard reservation={reservation} now={viewModel.now} />
              {reservation.cancellationCause && (
                <Banner
                  tone="danger"
                  icon={CalendarX}
                  message={translate(`agenda.causes.${reservation.cancellationCause}`)}
                />
              )}
              <ReservationFacts reservation={reservation} viewModel={viewModel} />
            </ScrollContent>
            <ReservationFooter reservation={reservation} viewModel={viewModel} />
          </>
        )}
      </QueryContent>
      <ConfirmSheet
        controller={viewModel.cancelSheet}
        title={translate(`agenda.cancellation.${kind}.title`)}
        message={translate(`agenda.cancellation.${kind}.message`)}
        confirmLabel={translate(`agenda.cancellation.${kind}.confirm`)}
        cancelLabel={translate(`agenda.cancellation.${kind}.keep`)}
        isLoading={cancellation.isSubmitting}
        onConfirm={cancellation.submit}
      />
    </Screen>
  );
}

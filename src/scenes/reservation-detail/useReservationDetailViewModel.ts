import {hasPermission, listParticipants, type Reservation} from '@tramline/domain';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useCancelReservationMutation, useGetReservationQuery} from '@/data/endpoints/reservations';
import {useActiveGroups, useIsOnline, useOfflineData, useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {formatLongDay} from '@/i18n/dates';
import {formatTimeRange, parseWallClock} from '@/i18n/groupTime';
import {useServices} from '@/services/ServicesContext';
import {useCurrentTime} from '../reservations/useCurrentTime';
import {useReservationScores, type ReservationScores} from '../reservations/useReservationScores';
import {useAppNavigation, useRouteParams} from '../routes';
import {useOpenMatch} from '../shared/useOpenMatch';
import {useQueryState, type QueryState} from '../shared/useQueryState';
import {useSubmit, type Submission} from '../shared/useSubmit';
import {getReservationKind} from './reservationPhase';

export interface ReservationDetailViewModel extends ReservationScores {
  reservationState: QueryState<Reservation>;
  now: Date;
  profileId: string;
  isOnline: boolean;
  /** False for a former member, who can still read their own reservations. */
  isMember: boolean;
  isCourtManager: boolean;
  cancelSheet: SheetController;
  cancellation: Submission;
  shareReservation: (reservation: Reservation) => void;
  openMatch: (matchId: string) => void;
  openAgenda: (groupId: string) => void;
  openBarrage: (groupId: string) => void;
  openPlayer: (groupId: string, profileId: string) => void;
  goBack: () => void;
}

export interface ReservationSectionProps {
  reservation: Reservation;
  viewModel: ReservationDetailViewModel;
}

export function useReservationDetailViewModel(): ReservationDetailViewModel {
  const {reservationId} = useRouteParams<'ReservationDetail'>();
  const navigation = useAppNavigation();
  const {sharing} = useServices();
  const cancelSheet = useSheet();
  const [cancelReservation] = useCancelReservationMutation();
  const reservationState = useQueryState(
    useGetReservationQuery(reservationId),
    useOfflineData('getOwnReservations')?.items.find(({id}) => id === reservationId),
  );
  const group = useActiveGroups().find(({id}) => id === reservationState.data?.groupId);

  async function confirmCancellation(): Promise<void> {
    const {blockReason} = await cancelReservation(reservationId).unwrap();
    await cancelSheet.close();
    showSuccessToast(translate(`agenda.cancellation.${getReservationKind({blockReason})}.done`));
  }

  function shareReservation(reservation: Reservation): Promise<void> {
    const day = formatLongDay(parseWallClock(reservation.startsAt).date);
    const lines = [
      `${reservation.courtName} · ${reservation.groupName}`,
      `${day}, ${formatTimeRange(reservation)}`,
      listParticipants(reservation)
        .map(player => player.displayName)
        .join(', '),
    ];
    return sharing.shareText(lines.join('\n'));
  }

  return {
    ...useReservationScores(),
    reservationState,
    now: useCurrentTime(),
    profileId: useProfile().id,
    isOnline: useIsOnline(),
    isMember: group !== undefined,
    isCourtManager: group !== undefined && hasPermission(group, 'manage_courts'),
    cancelSheet,
    cancellation: useSubmit(confirmCancellation),
    shareReservation: useSubmit(shareReservation).submit,
    openMatch: useOpenMatch(),
    openAgenda: groupId => navigation.navigate('GroupHome', {groupId, tab: 'agenda'}, {pop: true}),
    openBarrage: groupId => navigation.navigate('Barrage', {groupId}),
    openPlayer: (groupId, profileId) => navigation.navigate('PlayerDetail', {groupId, profileId}),
    goBack: navigation.goBack,
  };
}

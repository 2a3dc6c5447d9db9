import {
  isFutureBooking,
  type Court,
  type CourtList,
  type List,
  type Reservation,
} from '@tramline/domain';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useGetCourtsQuery, useUpdateCourtMutation} from '@/data/endpoints/courts';
import {useGetCourtReservationsQuery} from '@/data/endpoints/reservations';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {computeGroupWallClock} from '@/i18n/groupTime';
import {useCurrentTime} from '../reservations/useCurrentTime';
import {useAppNavigation, useRouteParams} from '../routes';
import {useQueryState, type QueryState} from '../shared/useQueryState';
import {useSubmit, type Submission} from '../shared/useSubmit';

export interface CourtDetail {
  court: Court;
  today: string;
  blocks: Reservation[];
  futureBookingCount: number;
}

export interface CourtDetailViewModel {
  detailState: QueryState<CourtDetail>;
  isOnline: boolean;
  /** Its payload is the bookings that deactivation cancels. */
  deactivationSheet: SheetController<Reservation[]>;
  deactivationReview: Submission;
  activeChange: Submission<[active: boolean]>;
  editCourt: (court: Court) => void;
  addBlock: (detail: CourtDetail) => void;
  openBlock: (reservationId: string) => void;
  goBack: () => void;
}

export function useCourtDetailViewModel(): CourtDetailViewModel {
  const {groupId, courtId} = useRouteParams<'CourtDetail'>();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const deactivationSheet = useSheet<Reservation[]>();
  const [updateCourt] = useUpdateCourtMutation();
  const courtsState = useQueryState(useGetCourtsQuery(groupId));
  const reservationsQuery = useGetCourtReservationsQuery(courtId);
  const reservationsState = useQueryState(reservationsQuery);

  function buildDetail(courts: CourtList, {items}: List<Reservation>): CourtDetail {
    return {
      court: courts.items.find(({id}) => id === courtId)!,
      today: computeGroupWallClock(courts.groupNow, now).date,
      blocks: items.filter(item => item.blockReason !== null),
      futureBookingCount: items.filter(item => isFutureBooking(item, now)).length,
    };
  }

  async function reviewDeactivation(): Promise<void> {
    const {items} = await reservationsQuery.refetch().unwrap();
    deactivationSheet.open(items.filter(item => isFutureBooking(item, now)));
  }

  async function setActive(active: boolean): Promise<void> {
    const {name} = await updateCourt({courtId, active}).unwrap();
    await deactivationSheet.close();
    showSuccessToast(translate(active ? 'courts.activated' : 'courts.deactivated', {name}));
  }

  return {
    detailState: {
      data:
        courtsState.data &&
        reservationsState.data &&
        buildDetail(courtsState.data, reservationsState.data),
      error: courtsState.error ?? reservationsState.error,
      refresh: () => Promise.all([courtsState.refresh(), reservationsState.refresh()]),
    },
    isOnline: useIsOnline(),
    deactivationSheet,
    deactivationReview: useSubmit(reviewDeactivation),
    activeChange: useSubmit(setActive),
    editCourt: editedCourt => navigation.navigate('CourtForm', {groupId, editedCourt}),
    addBlock: ({court, today}) =>
      navigation.navigate('BlockForm', {
        court,
        today,
        startsOn: today,
        startTime: court.openingTime,
      }),
    openBlock: reservationId => navigation.navigate('ReservationDetail', {reservationId}),
    goBack: navigation.goBack,
  };
}

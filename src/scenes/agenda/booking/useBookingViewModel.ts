import type {Group, OpenFixture, RequestError, Slot} from '@tramline/domain';
import {useState} from 'react';
import {useSheet, type SheetHandle} from '@/components/Sheet/useSheet';
import {hideToast, showErrorToast, showSuccessToast} from '@/components/Toast/Toast';
import {
  useCreateReservationMutation,
  useGetOwnReservationsQuery,
} from '@/data/endpoints/reservations';
import {useIsOnline, useProfile} from '@/data/hooks';
import {useOpenFixtures} from '@/data/seasonHooks';
import {translate, translateError} from '@/i18n';
import {formatTimeRange, parseWallClock} from '@/i18n/groupTime';
import {useOwnReservations} from '../../reservations/useOwnReservations';
import {useAppNavigation} from '../../routes';
import {useSubmit, type Submission} from '../../shared/useSubmit';
import type {AgendaSource, AgendaViewModel} from '../useAgendaViewModel';
import {useBookingDraft, type BookingDraft} from './useBookingDraft';

/** After these refusals the user has to pick another slot, so the sheet closes. */
const STALE_SLOT_CODES: RequestError['code'][] = [
  'reservation_overlap',
  'reservation_in_past',
  'reservation_outside_hours',
  'reservation_misaligned',
];

export interface BookingViewModel extends Submission {
  sheet: SheetHandle;
  draft: BookingDraft | undefined;
  group: Group;
  now: Date;
  isOnline: boolean;
  /** The user's bookings that count towards the quota, without the draft once it is stored. */
  activeBookingCount: number;
  openFixtures: OpenFixture[];
  /** The fixture that the user came to book a court for, until they have. */
  requestedFixture: OpenFixture | null;
  startBooking: (slots: Slot[]) => void;
  openBlockForm: (draft: BookingDraft) => Promise<void>;
}

export interface BookingStepProps {
  booking: BookingViewModel;
  draft: BookingDraft;
}

export function useBookingViewModel(
  {group, fixtureId}: AgendaSource,
  {court: selectedCourt, now, today}: AgendaViewModel,
): BookingViewModel {
  const navigation = useAppNavigation();
  const profileId = useProfile().id;
  const sheet = useSheet();
  const [createReservation] = useCreateReservationMutation();
  const {draft, startDraft} = useBookingDraft(group.maxBookingMinutes);
  const [bookedFixtureIds, setBookedFixtureIds] = useState<string[]>([]);
  const openFixtures = useOpenFixtures().filter(fixture => fixture.groupId === group.id);
  const requestedFixture =
    openFixtures.find(({id}) => id === fixtureId && !bookedFixtureIds.includes(id)) ?? null;
  const {refetch: refetchOwnReservations} = useGetOwnReservationsQuery();
  const activeBookings = useOwnReservations(now).upcoming.filter(
    ({id, groupId, bookedBy}) =>
      id !== draft?.id && groupId === group.id && bookedBy.profileId === profileId,
  );

  async function bookCourt({
    id,
    court,
    slot,
    endsAt,
    players,
    fixture,
  }: BookingDraft): Promise<void> {
    const reservation = await createReservation({
      id,
      courtId: court.id,
      startsAt: slot.startsAt,
      endsAt,
      playerIds: players.map(player => player.profileId),
      fixtureId: fixture?.id,
    }).unwrap();
    if (fixture) {
      setBookedFixtureIds([...bookedFixtureIds, fixture.id]);
    }
    await sheet.close();
    showSuccessToast(
      translate('agenda.booked', {
        court: reservation.courtName,
        time: formatTimeRange(reservation),
      }),
    );
  }

  function showStaleSlotError(error: RequestError): boolean {
    const isSlotStale = STALE_SLOT_CODES.includes(error.code);
    if (isSlotStale) {
      sheet.close().then(() => showErrorToast(translateError(error)));
    }
    return isSlotStale;
  }

  return {
    ...useSubmit(() => bookCourt(draft!), showStaleSlotError),
    sheet,
    draft,
    group,
    now,
    isOnline: useIsOnline(),
    activeBookingCount: activeBookings.length,
    openFixtures,
    requestedFixture,
    startBooking(slots) {
      // An admin may have cancelled a booking that still counts towards the cached quota.
      refetchOwnReservations();
      hideToast();
      startDraft(selectedCourt, slots, requestedFixture);
      sheet.open();
    },
    async openBlockForm({court, slot}) {
      const {date: startsOn, time: startTime} = parseWallClock(slot.startsAt);
      await sheet.close();
      navigation.navigate('BlockForm', {court, today, startsOn, startTime});
    },
  };
}

import {useIsFocused} from '@react-navigation/native';
import {
  computeLastBookableDate,
  shiftDate,
  type Court,
  type Group,
  type List,
  type Slot,
} from '@tramline/domain';
import {useRef, useState, type RefObject} from 'react';
import {useGetSlotsQuery} from '@/data/endpoints/courts';
import {computeGroupWallClock} from '@/i18n/groupTime';
import {useCurrentTime} from '../reservations/useCurrentTime';
import {useAppNavigation} from '../routes';
import {useQueryState, type QueryState} from '../shared/useQueryState';

const POLLING_INTERVAL_MS = 30_000;

export interface AgendaSource {
  group: Group;
  /** The active courts; at least one. */
  courts: Court[];
  groupNow: string;
  fixtureId?: string;
}

export interface AgendaViewModel {
  now: Date;
  today: string;
  /** The group's wall-clock time. */
  currentTime: string;
  lastDate: string;
  date: string;
  selectDate: (date: string) => void;
  selectNextMorning: () => void;
  courts: Court[];
  court: Court;
  selectCourt: (courtId: string) => void;
  slotsState: QueryState<List<Slot>>;
  /** The time of day at the top of the timeline, which is kept when the court or the date changes. */
  scrollTimeRef: RefObject<string>;
  openReservation: (reservationId: string) => void;
  openOwnReservations: () => void;
}

export function useAgendaViewModel({group, courts, groupNow}: AgendaSource): AgendaViewModel {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const {date: today, time: currentTime} = computeGroupWallClock(groupNow, now);
  const [selectedDate, selectDate] = useState<string>();
  const [selectedCourtId, selectCourt] = useState<string>();
  const scrollTimeRef = useRef(currentTime);
  const date = selectedDate ?? today;
  const court = courts.find(({id}) => id === selectedCourtId) ?? courts[0]!;
  const slotsQuery = useGetSlotsQuery(
    {courtId: court.id, date},
    {pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0, skipPollingIfUnfocused: true},
  );

  return {
    now,
    today,
    currentTime,
    lastDate: computeLastBookableDate(today, group.maxAdvanceDays),
    date,
    selectDate,
    selectNextMorning() {
      scrollTimeRef.current = court.openingTime;
      selectDate(shiftDate(today, 1));
    },
    courts,
    court,
    selectCourt,
    slotsState: useQueryState(slotsQuery),
    scrollTimeRef,
    openReservation: reservationId => navigation.navigate('ReservationDetail', {reservationId}),
    openOwnReservations: () => navigation.navigate('Reservations'),
  };
}

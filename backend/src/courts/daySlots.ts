import {divideIntoSlots, type Court, type Slot} from '@tramline/domain';
import type {SlotReservationRow} from '../reservations/queries';
import {computeOpeningPeriod, formatPeriod, type GroupTimeSettings} from './groupTime';

interface CourtDay {
  court: Court;
  group: GroupTimeSettings;
  date: string;
  /** The court's active reservations that overlap `date`. */
  rows: SlotReservationRow[];
}

export function buildDaySlots({court, group, date, rows}: CourtDay): Slot[] {
  const openingPeriod = computeOpeningPeriod(court, date, group.timeZone);
  const reservationsById = new Map(
    rows.map(row => [row.id, {...row, ...formatPeriod(row, group)}]),
  );
  return divideIntoSlots(openingPeriod, court.slotMinutes, rows)
    .filter(slot => court.active || slot.reservation)
    .map(slot => ({
      ...formatPeriod(slot, group),
      reservation: slot.reservation && reservationsById.get(slot.reservation.id)!,
    }));
}

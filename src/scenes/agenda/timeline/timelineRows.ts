import type {Slot} from '@tramline/domain';
import {parseWallClock} from '@/i18n/groupTime';

/** A longer reservation continues in another row, so that its title is always on the screen. */
const MAX_ROW_SLOT_COUNT = 6;

export interface TimelineRow {
  /** The row's first slot. */
  slot: Slot;
  slotIndex: number;
  slotCount: number;
}

/** Gives each free slot a row, and merges the consecutive slots of a reservation. */
export function buildTimelineRows(slots: Slot[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  slots.forEach((slot, slotIndex) => {
    const lastRow = rows[rows.length - 1];
    const isSameReservation =
      slot.reservation && slot.reservation.id === lastRow?.slot.reservation?.id;
    if (lastRow && isSameReservation && lastRow.slotCount < MAX_ROW_SLOT_COUNT) {
      lastRow.slotCount += 1;
    } else {
      rows.push({slot, slotIndex, slotCount: 1});
    }
  });
  return rows;
}

/** Returns the first slot index of the row that contains the wall-clock `time`, or of the nearest row. */
export function findScrollSlotIndex(slots: Slot[], time: string): number {
  const startedRows = buildTimelineRows(slots).filter(
    row => parseWallClock(row.slot.startsAt).time <= time,
  );
  return startedRows[startedRows.length - 1]?.slotIndex ?? 0;
}

import type {Period, Slot} from './types';

const MS_PER_MINUTE = 60_000;

export function computeDurationMinutes({startsAt, endsAt}: Period): number {
  return (endsAt.getTime() - startsAt.getTime()) / MS_PER_MINUTE;
}

export function parsePeriod({startsAt, endsAt}: {startsAt: string; endsAt: string}): Period {
  return {startsAt: new Date(startsAt), endsAt: new Date(endsAt)};
}

export function arePeriodsOverlapping(first: Period, second: Period): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

function listGridTimestamps(openingPeriod: Period, slotMinutes: number): number[] {
  const slotCount = Math.floor(computeDurationMinutes(openingPeriod) / slotMinutes);
  return Array.from(
    {length: slotCount + 1},
    (_, index) => openingPeriod.startsAt.getTime() + index * slotMinutes * MS_PER_MINUTE,
  );
}

/**
 * Divides a court's day into slots. A booking that was made under other opening hours keeps its own
 * start and end, and the part of a slot that it leaves free is omitted, since it cannot be booked.
 */
export function divideIntoSlots<Item extends Period & {blockReason: string | null}>(
  openingPeriod: Period,
  slotMinutes: number,
  reservations: Item[],
): (Period & {reservation: Item | null})[] {
  const gridTimestamps = listGridTimestamps(openingPeriod, slotMinutes);
  const gridPeriod = {...openingPeriod, endsAt: new Date(Math.max(...gridTimestamps))};
  const reservedTimestamps = reservations.flatMap(({startsAt, endsAt}) => [
    startsAt.getTime(),
    endsAt.getTime(),
  ]);
  const boundaries = Array.from(new Set([...gridTimestamps, ...reservedTimestamps]));
  boundaries.sort((first, second) => first - second);

  return boundaries.slice(1).flatMap((end, index) => {
    const start = boundaries[index]!;
    const period = {startsAt: new Date(start), endsAt: new Date(end)};
    const reservation = reservations.find(item => arePeriodsOverlapping(item, period)) ?? null;
    const isListed = reservation
      ? reservation.blockReason === null || arePeriodsOverlapping(period, gridPeriod)
      : gridTimestamps.includes(start) && gridTimestamps.includes(end);
    return isListed ? [{...period, reservation}] : [];
  });
}

export interface BookingOption {
  durationMinutes: number;
  endsAt: string;
}

/** Lists the durations that fit from the first of `slots`, shortest first. */
export function listBookingOptions(slots: Slot[], maxBookingMinutes: number): BookingOption[] {
  const options: BookingOption[] = [];
  let durationMinutes = 0;
  for (const slot of slots) {
    durationMinutes += computeDurationMinutes(parsePeriod(slot));
    if (slot.reservation || durationMinutes > maxBookingMinutes) {
      break;
    }
    options.push({durationMinutes, endsAt: slot.endsAt});
  }
  return options;
}

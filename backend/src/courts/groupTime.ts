import {
  combineDateAndTime,
  computeCancellationDeadline,
  DATE_FORMAT,
  type BlockPeriod,
  type BookingAttempt,
  type BookingCalendar,
  type Court,
  type GroupSettings,
  type Period,
  type Slot,
} from '@tramline/domain';
import moment from 'moment-timezone';

const INSTANT_FORMAT = 'YYYY-MM-DDTHH:mm:ssZ';

export type GroupTimeSettings = Pick<GroupSettings, 'timeZone' | 'cancelCutoffHours'>;

function convertToInstant(date: string, time: string, timeZone: string): Date {
  return moment.tz(combineDateAndTime(date, time).toArray(), timeZone).toDate();
}

export function formatInstant(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format(INSTANT_FORMAT);
}

/** Formats the instants that a slot and a reservation have in common. */
export function formatPeriod(
  {startsAt, endsAt}: Period,
  {timeZone, cancelCutoffHours}: GroupTimeSettings,
): Omit<Slot, 'reservation'> {
  const deadline = computeCancellationDeadline(startsAt, cancelCutoffHours);
  return {
    startsAt: formatInstant(startsAt, timeZone),
    endsAt: formatInstant(endsAt, timeZone),
    cancellableUntil: formatInstant(deadline, timeZone),
  };
}

export function computeDayPeriod(date: string, timeZone: string): Period {
  return {
    startsAt: convertToInstant(date, '00:00', timeZone),
    endsAt: convertToInstant(date, '24:00', timeZone),
  };
}

export function computeOpeningPeriod(court: Court, date: string, timeZone: string): Period {
  return {
    startsAt: convertToInstant(date, court.openingTime, timeZone),
    endsAt: convertToInstant(date, court.closingTime, timeZone),
  };
}

export function computeBookingCalendar(
  {period, court, now}: BookingAttempt,
  timeZone: string,
): BookingCalendar {
  const startDate = moment.tz(period.startsAt, timeZone).format(DATE_FORMAT);
  return {
    today: moment.tz(now, timeZone).format(DATE_FORMAT),
    startDate,
    openingPeriod: computeOpeningPeriod(court, startDate, timeZone),
  };
}

/** A block starts no earlier than the current minute, so that it cancels no finished booking. */
export function computeRemainingBlockPeriod(
  block: BlockPeriod,
  timeZone: string,
  now: Date,
): Period {
  const requestedStart = convertToInstant(block.startsOn, block.startTime, timeZone);
  const currentMinute = moment.utc(now).startOf('minute').toDate();
  return {
    startsAt: requestedStart > currentMinute ? requestedStart : currentMinute,
    endsAt: convertToInstant(block.endsOn, block.endTime, timeZone),
  };
}

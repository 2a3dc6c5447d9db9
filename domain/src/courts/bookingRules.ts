import moment from 'moment';
import type {RuleViolation} from '../common/errors';
import {DATE_FORMAT} from '../common/schemas';
import type {BookingRules} from '../groups/types';
import {computeDurationMinutes} from './slots';
import type {Court, CourtErrorCode, Period} from './types';

/** Every slot of a date this many days from today starts less than a year ahead. */
const MAX_WHOLE_DAYS_AHEAD = 364;

type Violation = RuleViolation<CourtErrorCode>;

export interface BookingAttempt {
  period: Period;
  court: Court;
  rules: BookingRules;
  /** The booker's other bookings in the group that have not ended. */
  activeBookingCount: number;
  now: Date;
}

/** The values of an attempt that depend on the group's time zone. */
export interface BookingCalendar {
  today: string;
  startDate: string;
  /** The court's opening hours on `startDate`. */
  openingPeriod: Period;
}

export function shiftDate(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function computeLastBookableDate(today: string, maxAdvanceDays: number | null): string {
  return shiftDate(today, Math.min(maxAdvanceDays ?? Infinity, MAX_WHOLE_DAYS_AHEAD));
}

export function validateWithinOneYear(startsAt: Date, now: Date): Violation[] {
  if (moment.utc(now).add(1, 'year').isSameOrAfter(startsAt)) {
    return [];
  }
  const message = `startsAt ${startsAt.toISOString()} is more than one year ahead`;
  return [{code: 'reservation_too_far_ahead', field: 'startsAt', message}];
}

function validateStart(
  {period: {startsAt}, rules: {maxAdvanceDays}, now}: BookingAttempt,
  {today, startDate}: BookingCalendar,
): Violation[] {
  if (startsAt < now) {
    const message = `startsAt ${startsAt.toISOString()} is in the past`;
    return [{code: 'reservation_in_past', field: 'startsAt', message}];
  }
  if (maxAdvanceDays !== null && startDate > shiftDate(today, maxAdvanceDays)) {
    const message = `start date ${startDate} is more than maxAdvanceDays ${maxAdvanceDays} after ${today}`;
    return [{code: 'reservation_outside_window', field: 'startsAt', message}];
  }
  return validateWithinOneYear(startsAt, now);
}

function validateCourtSchedule(
  {period, court}: BookingAttempt,
  {openingPeriod}: BookingCalendar,
): Violation[] {
  if (!court.active) {
    return [{code: 'court_inactive', field: 'courtId', message: `court ${court.id} is not active`}];
  }
  if (period.startsAt < openingPeriod.startsAt || period.endsAt > openingPeriod.endsAt) {
    const message = `startsAt and endsAt are not between openingTime ${court.openingTime} and closingTime ${court.closingTime}`;
    return [{code: 'reservation_outside_hours', field: 'startsAt', message}];
  }
  const isSlotBoundary = (instant: Date): boolean =>
    computeDurationMinutes({...openingPeriod, endsAt: instant}) % court.slotMinutes === 0;
  if (!isSlotBoundary(period.startsAt) || !isSlotBoundary(period.endsAt)) {
    const message = `startsAt and endsAt are not multiples of slotMinutes ${court.slotMinutes} after openingTime ${court.openingTime}`;
    return [{code: 'reservation_misaligned', field: 'startsAt', message}];
  }
  return [];
}

function validateLimits({period, rules, activeBookingCount}: BookingAttempt): Violation[] {
  const durationMinutes = computeDurationMinutes(period);
  if (durationMinutes > rules.maxBookingMinutes) {
    const message = `durationMinutes ${durationMinutes} exceeds maxBookingMinutes ${rules.maxBookingMinutes}`;
    return [{code: 'reservation_too_long', field: 'endsAt', message}];
  }
  if (activeBookingCount >= rules.maxActiveBookings) {
    const message = `activeBookingCount ${activeBookingCount} has reached maxActiveBookings ${rules.maxActiveBookings}`;
    return [{code: 'reservation_quota_reached', field: 'body', message}];
  }
  return [];
}

export function validateBooking(attempt: BookingAttempt, calendar: BookingCalendar): Violation[] {
  return [
    ...validateStart(attempt, calendar),
    ...validateCourtSchedule(attempt, calendar),
    ...validateLimits(attempt),
  ];
}

import moment from 'moment';
import type {RuleViolation} from '../common/errors';
import type {CourtErrorCode, Reservation} from './types';

export function computeCancellationDeadline(startsAt: Date, cancelCutoffHours: number): Date {
  return moment.utc(startsAt).subtract(cancelCutoffHours, 'hours').toDate();
}

export function isPastCancellationDeadline(
  {cancellableUntil}: Pick<Reservation, 'cancellableUntil'>,
  now: Date,
): boolean {
  return now > new Date(cancellableUntil);
}

/** The deadline does not apply to a member who has `manage_courts`. */
export function validateCancellation(
  reservation: Pick<Reservation, 'cancellableUntil'>,
  {isCourtManager, now}: {isCourtManager: boolean; now: Date},
): RuleViolation<CourtErrorCode>[] {
  if (isCourtManager || !isPastCancellationDeadline(reservation, now)) {
    return [];
  }
  const message = `cancellableUntil ${reservation.cancellableUntil} has passed`;
  return [{code: 'cancellation_cutoff_passed', field: 'id', message}];
}

/** Whether deactivating its court cancels the reservation. */
export function isFutureBooking(
  {startsAt, blockReason}: {startsAt: Date | string; blockReason: string | null},
  now: Date,
): boolean {
  return blockReason === null && new Date(startsAt) >= now;
}

import type {RuleViolation} from '../common/errors';
import {validateWithinOneYear} from './bookingRules';
import {combineDateAndTime} from './openingHours';
import type {BlockPeriod} from './schemas';
import type {CourtErrorCode, Period} from './types';

export const MAX_BLOCK_DAYS = 90;

type Violation = RuleViolation<CourtErrorCode>;

/** The rules that need no time zone, so that the form can check them too. */
export function validateBlockLength({
  startsOn,
  startTime,
  endsOn,
  endTime,
}: BlockPeriod): Violation[] {
  const start = combineDateAndTime(startsOn, startTime);
  const dayCount = combineDateAndTime(endsOn, endTime).diff(start, 'days', true);
  if (dayCount <= 0) {
    const message = `end ${endsOn} ${endTime} is not after start ${startsOn} ${startTime}`;
    return [{code: 'block_period_invalid', field: 'endTime', message}];
  }
  if (dayCount > MAX_BLOCK_DAYS) {
    const message = `end ${endsOn} ${endTime} is more than ${MAX_BLOCK_DAYS} days after start ${startsOn} ${startTime}`;
    return [{code: 'block_too_long', field: 'endsOn', message}];
  }
  return [];
}

/** `remainingPeriod` is the block's period without the part that has already passed. */
export function validateBlockTiming(remainingPeriod: Period, now: Date): Violation[] {
  const {startsAt, endsAt} = remainingPeriod;
  if (endsAt <= startsAt) {
    const message = `end ${endsAt.toISOString()} is not after ${startsAt.toISOString()}`;
    return [{code: 'block_in_past', field: 'endTime', message}];
  }
  return validateWithinOneYear(startsAt, now);
}

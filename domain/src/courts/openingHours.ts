import moment from 'moment';
import type {RuleViolation} from '../common/errors';
import type {CourtInput} from './schemas';
import type {CourtErrorCode} from './types';

/** Converts `HH:mm` to minutes after midnight. */
function parseWallClockTime(time: string): number {
  return moment.duration(time).asMinutes();
}

/** Returns a UTC moment with the same wall-clock fields. 24:00 becomes 00:00 of the next date. */
export function combineDateAndTime(date: string, time: string): moment.Moment {
  return moment.utc(date).add(parseWallClockTime(time), 'minutes');
}

export function validateOpeningHours({
  openingTime,
  closingTime,
  slotMinutes,
}: Omit<CourtInput, 'name' | 'surface'>): RuleViolation<CourtErrorCode>[] {
  if (parseWallClockTime(closingTime) - parseWallClockTime(openingTime) >= slotMinutes) {
    return [];
  }
  const message = `closingTime ${closingTime} is less than slotMinutes ${slotMinutes} after openingTime ${openingTime}`;
  return [{code: 'court_hours_invalid', field: 'closingTime', message}];
}

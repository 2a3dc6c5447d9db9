import {DATE_FORMAT} from '@tramline/domain';
import moment from 'moment';
import type {Context} from '../../backend/src/context';

/** Returns a context whose clock runs `dayCount` days behind. */
export function rewindContext(context: Context, dayCount: number): Context {
  const getNow = (): Date => moment(context.clock.getNow()).subtract(dayCount, 'days').toDate();
  return {...context, clock: {getNow}};
}

export function getCurrentDate({clock}: Context): string {
  return moment(clock.getNow()).format(DATE_FORMAT);
}

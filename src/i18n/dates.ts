import {DATE_FORMAT} from '@tramline/domain';
import moment from 'moment';
import {translate} from '.';

/** Returns the phone's calendar date. */
export function getToday(): string {
  return moment().format(DATE_FORMAT);
}

/** Formats a calendar date for a list: `Today`, `Tue 5 Jan`, or with the year when far from today. */
export function formatDay(date: string, today = getToday()): string {
  const day = moment.utc(date);
  switch (day.diff(moment.utc(today), 'days')) {
    case -1:
      return translate('dates.yesterday');
    case 0:
      return translate('dates.today');
    case 1:
      return translate('dates.tomorrow');
    default: {
      const isNear = Math.abs(day.diff(moment.utc(today), 'months')) < 6;
      return day.format(isNear ? 'ddd D MMM' : 'D MMM YYYY');
    }
  }
}

/** `Friday 8 January` */
export function formatLongDay(date: string): string {
  return moment.utc(date).format(translate('dates.longDayFormat'));
}

/** `Friday 8 January 2027` */
export function formatFullDate(date: string): string {
  return moment.utc(date).format(translate('dates.fullDateFormat'));
}

/** `January 2027` */
export function formatMonth(date: string): string {
  return moment.utc(date).format(translate('dates.monthFormat'));
}

/** Returns the calendar date that an instant has on the phone. */
export function getLocalDate(instant: string): string {
  return moment(instant).format(DATE_FORMAT);
}

/** `Yesterday, 18:05`, in the phone's time zone. */
export function formatLocalInstant(instant: string): string {
  return `${formatDay(getLocalDate(instant))}, ${moment(instant).format('HH:mm')}`;
}

import {DATE_FORMAT, shiftDate, type Reservation} from '@tramline/domain';
import moment from 'moment';
import {translate} from '.';
import {formatDay} from './dates';

// The API returns each instant with the UTC offset that the group has at that instant. These
// functions keep that offset, so their results do not depend on the phone's time zone.

const TIME_FORMAT = 'HH:mm';

type InstantRange = Pick<Reservation, 'startsAt' | 'endsAt'>;

export interface WallClock {
  date: string;
  time: string;
}

export function parseWallClock(instant: string): WallClock {
  const wallClock = moment.parseZone(instant);
  return {date: wallClock.format(DATE_FORMAT), time: wallClock.format(TIME_FORMAT)};
}

/** An end at midnight is 24:00 of the previous date. */
function parseEndWallClock(instant: string): WallClock {
  const {date, time} = parseWallClock(instant);
  return time === '00:00' ? {date: shiftDate(date, -1), time: '24:00'} : {date, time};
}

/** Returns the group's date and time at `now`. Only the offset of `groupNow` is used. */
export function computeGroupWallClock(groupNow: string, now: Date): WallClock {
  return parseWallClock(moment(now).utcOffset(groupNow).format());
}

function formatWallClock({date, time}: WallClock, today: string): string {
  return `${formatDay(date, today)}, ${time}`;
}

/** `16:00 on Sat 9 Jan`, for use inside a sentence. */
export function formatDeadline(instant: string): string {
  return moment.parseZone(instant).format(translate('agenda.deadlineFormat'));
}

export function isWithinOneDate({startsAt, endsAt}: InstantRange): boolean {
  return parseWallClock(startsAt).date === parseEndWallClock(endsAt).date;
}

/** `18:00–19:30` */
export function formatTimeRange({startsAt, endsAt}: InstantRange): string {
  return `${parseWallClock(startsAt).time}–${parseEndWallClock(endsAt).time}`;
}

/** `Tomorrow, 18:00–19:30`, or `Today, 18:00 – Mon 11 Jan, 10:00`. */
export function formatDateTimeRange(range: InstantRange, today: string): string {
  const start = parseWallClock(range.startsAt);
  return isWithinOneDate(range)
    ? `${formatDay(start.date, today)}, ${formatTimeRange(range)}`
    : `${formatWallClock(start, today)} – ${formatWallClock(parseEndWallClock(range.endsAt), today)}`;
}

/** Returns null when the phone's clock reads the same as the group's at `instant`. */
export function describeGroupOffset(instant: string): string | null {
  const groupMoment = moment.parseZone(instant);
  return groupMoment.utcOffset() === moment(instant).utcOffset()
    ? null
    : translate('agenda.groupTime', {offset: groupMoment.format('Z').replace('-', '−')});
}

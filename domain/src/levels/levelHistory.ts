import moment from 'moment';
import {DATE_FORMAT} from '../common/schemas';
import type {LevelChange} from './levelChange';

/** A player's level at the end of a date. */
export interface LevelPoint {
  date: string;
  level: number;
}

/** A rated match as one of its players played it. */
export interface RatedResult extends LevelChange {
  playedOn: string;
  isWinner: boolean;
}

/**
 * Returns the starting level, dated the day before the first match, and then one point for each
 * date played. `results` are in match order.
 */
export function buildLevelHistory(results: RatedResult[]): LevelPoint[] {
  const [firstResult] = results;
  if (!firstResult) {
    return [];
  }
  const startDate = moment.utc(firstResult.playedOn).subtract(1, 'day').format(DATE_FORMAT);
  const levelsByDate = new Map([[startDate, firstResult.levelBefore]]);
  for (const {playedOn, levelAfter} of results) {
    levelsByDate.set(playedOn, levelAfter);
  }
  return Array.from(levelsByDate, ([date, level]) => ({date, level}));
}

/**
 * Returns the last `monthCount` months of `history`, or all of it for null. A level holds until
 * the next match, so it is carried to the first day of the range and to `today`.
 */
export function selectLevelRange(
  history: LevelPoint[],
  monthCount: number | null,
  today: string,
): LevelPoint[] {
  const lastPoint = history.at(-1);
  const points =
    lastPoint && lastPoint.date < today ? [...history, {...lastPoint, date: today}] : history;
  if (monthCount === null) {
    return points;
  }
  const startDate = moment.utc(today).subtract(monthCount, 'months').format(DATE_FORMAT);
  const carriedPoint = points.filter(point => point.date <= startDate).at(-1);
  const laterPoints = points.filter(point => point.date > startDate);
  return carriedPoint ? [{...carriedPoint, date: startDate}, ...laterPoints] : laterPoints;
}

import {MAX_LEVEL, MIN_LEVEL, type LevelPoint} from '@tramline/domain';
import {scaleLinear, scaleUtc, type ScaleLinear, type ScaleTime} from 'd3-scale';
import {area, line} from 'd3-shape';
import moment from 'moment';
import {formatLevel} from '@/i18n/numbers';

export const CHART_HEIGHT = 150;
export const PLOT = {left: 34, top: 10, bottom: CHART_HEIGHT - 26};
// Leaves room for the marker on the last point.
const RIGHT_MARGIN = 8;
const LEVEL_TICK_COUNT = 4;
// Keeps a change of 0.01 from filling the whole height.
const MIN_LEVEL_SPAN = 0.15;
const LEVEL_PADDING_SHARE = 0.15;
const MAX_DAYS_WITH_DAY_LABELS = 180;
const BUCKET_WIDTH = 5;

export interface PlottedPoint extends LevelPoint {
  x: number;
  y: number;
}

interface DateTick {
  x: number;
  label: string;
  anchor: 'start' | 'middle' | 'end';
}

export interface ChartLayout {
  width: number;
  points: PlottedPoint[];
  linePath: string;
  areaPath: string;
  levelTicks: {y: number; label: string}[];
  dateTicks: DateTick[];
}

function createLevelScale(points: LevelPoint[]): ScaleLinear<number, number> {
  const levels = points.map(point => point.level);
  const [lowestLevel, highestLevel] = [Math.min(...levels), Math.max(...levels)];
  const span = highestLevel - lowestLevel;
  const padding = Math.max(span * LEVEL_PADDING_SHARE, (MIN_LEVEL_SPAN - span) / 2);
  return scaleLinear(
    [Math.max(MIN_LEVEL, lowestLevel - padding), Math.min(MAX_LEVEL, highestLevel + padding)],
    [PLOT.bottom, PLOT.top],
  );
}

/** Evenly spaced dates that include both ends. d3's calendar ticks can overlap at a month's end. */
function listDateTicks(dateScale: ScaleTime<number, number>): DateTick[] {
  const [firstDate, lastDate] = dateScale.domain();
  const dayCount = moment.utc(lastDate).diff(firstDate, 'days');
  const hasDayLabels = dayCount <= MAX_DAYS_WITH_DAY_LABELS;
  const intervalCount = Math.min(dayCount, hasDayLabels ? 3 : 2);
  return Array.from({length: intervalCount + 1}, (_, index): DateTick => {
    const dayOffset = index === 0 ? 0 : Math.round((dayCount * index) / intervalCount);
    const date = moment.utc(firstDate).add(dayOffset, 'days');
    const laterAnchor = index === intervalCount ? 'end' : 'middle';
    return {
      x: dateScale(date),
      label: date.format(hasDayLabels ? 'D MMM' : 'MMM YYYY'),
      anchor: index === 0 ? 'start' : laterAnchor,
    };
  });
}

/** Keeps both ends, and the lowest and highest point of every `BUCKET_WIDTH` along the x axis. */
function downsamplePoints(points: PlottedPoint[]): PlottedPoint[] {
  const extremesByBucket = new Map<number, [PlottedPoint, PlottedPoint]>();
  for (const point of points) {
    const bucketIndex = Math.floor(point.x / BUCKET_WIDTH);
    const [lowest, highest] = extremesByBucket.get(bucketIndex) ?? [point, point];
    extremesByBucket.set(bucketIndex, [
      point.level < lowest.level ? point : lowest,
      point.level > highest.level ? point : highest,
    ]);
  }
  const keptPoints = new Set([points[0], points.at(-1), ...[...extremesByBucket.values()].flat()]);
  return points.filter(point => keptPoints.has(point));
}

/** `levelPoints` are in date order, and there is at least one. */
export function computeChartLayout(levelPoints: LevelPoint[], width: number): ChartLayout {
  const levelScale = createLevelScale(levelPoints);
  const dateScale = scaleUtc(
    [new Date(levelPoints[0]!.date), new Date(levelPoints.at(-1)!.date)],
    [PLOT.left, width - RIGHT_MARGIN],
  );
  const points = levelPoints.map(point => ({
    ...point,
    x: dateScale(new Date(point.date)),
    y: levelScale(point.level),
  }));
  const vertices = downsamplePoints(points).map(({x, y}): [number, number] => [x, y]);
  return {
    width,
    points,
    linePath: line()(vertices)!,
    areaPath: area().y0(PLOT.bottom)(vertices)!,
    levelTicks: levelScale
      .ticks(LEVEL_TICK_COUNT)
      .map(level => ({y: levelScale(level), label: formatLevel(level)})),
    dateTicks: listDateTicks(dateScale),
  };
}

export function findNearestPoint(points: PlottedPoint[], x: number): PlottedPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}

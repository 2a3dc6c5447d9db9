import {MAX_LEVEL, MIN_LEVEL, type LevelPoint} from '@tramline/domain';
import moment from 'moment';
import {formatLevel} from '@/i18n/numbers';

export const CHART_HEIGHT = 150;
export const PLOT = {left: 34, top: 10, bottom: CHART_HEIGHT - 26};
// Leaves room for the marker on the last point.
const RIGHT_MARGIN = 8;
const MAX_LEVEL_TICK_COUNT = 5;
const LEVEL_TICK_STEPS = [0.05, 0.1, 0.2, 0.5, 1, 2];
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

type Interval = [start: number, end: number];
type Scale = (value: number) => number;

/** Maps the first interval linearly onto the second. A single value maps to the second's start. */
function createScale([inputStart, inputEnd]: Interval, [outputStart, outputEnd]: Interval): Scale {
  const inputLength = inputEnd - inputStart || 1;
  return value => outputStart + ((value - inputStart) / inputLength) * (outputEnd - outputStart);
}

function computeLevelInterval(points: LevelPoint[]): Interval {
  const levels = points.map(point => point.level);
  const [lowestLevel, highestLevel] = [Math.min(...levels), Math.max(...levels)];
  const span = highestLevel - lowestLevel;
  const padding = Math.max(span * LEVEL_PADDING_SHARE, (MIN_LEVEL_SPAN - span) / 2);
  return [Math.max(MIN_LEVEL, lowestLevel - padding), Math.min(MAX_LEVEL, highestLevel + padding)];
}

function listTickLevels([lowestLevel, highestLevel]: Interval): number[] {
  const step = LEVEL_TICK_STEPS.find(
    size => highestLevel - lowestLevel < size * MAX_LEVEL_TICK_COUNT,
  )!;
  const firstMultiple = Math.ceil(lowestLevel / step);
  const tickCount = Math.floor(highestLevel / step) - firstMultiple + 1;
  return Array.from({length: tickCount}, (_, index) => (firstMultiple + index) * step);
}

/** Returns evenly spaced dates that include both ends. */
function listDateTicks([firstTime, lastTime]: Interval, scaleTime: Scale): DateTick[] {
  const dayCount = moment.utc(lastTime).diff(firstTime, 'days');
  const hasDayLabels = dayCount <= MAX_DAYS_WITH_DAY_LABELS;
  const intervalCount = Math.min(dayCount, hasDayLabels ? 3 : 2);
  return Array.from({length: intervalCount + 1}, (_, index): DateTick => {
    const dayOffset = index === 0 ? 0 : Math.round((dayCount * index) / intervalCount);
    const date = moment.utc(firstTime).add(dayOffset, 'days');
    const laterAnchor = index === intervalCount ? 'end' : 'middle';
    return {
      x: scaleTime(date.valueOf()),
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
  const levelInterval = computeLevelInterval(levelPoints);
  const timeInterval: Interval = [
    Date.parse(levelPoints[0]!.date),
    Date.parse(levelPoints.at(-1)!.date),
  ];
  const scaleLevel = createScale(levelInterval, [PLOT.bottom, PLOT.top]);
  const scaleTime = createScale(timeInterval, [PLOT.left, width - RIGHT_MARGIN]);
  const points = levelPoints.map(point => ({
    ...point,
    x: scaleTime(Date.parse(point.date)),
    y: scaleLevel(point.level),
  }));
  const vertices = downsamplePoints(points).map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`);
  const linePath = `M${vertices.join('L')}`;
  return {
    width,
    points,
    linePath,
    areaPath: `${linePath}V${PLOT.bottom}H${PLOT.left}Z`,
    levelTicks: listTickLevels(levelInterval).map(level => ({
      y: scaleLevel(level),
      label: formatLevel(level),
    })),
    dateTicks: listDateTicks(timeInterval, scaleTime),
  };
}

export function findNearestPoint(points: PlottedPoint[], x: number): PlottedPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}

import moment from 'moment';
import {computeChartLayout, findNearestPoint} from './chartLayout';

const WIDTH = 342;

/** One point a day, from 1 January 2010. */
function computeDailyLayout(levels: number[]) {
  const points = levels.map((level, index) => ({
    date: moment.utc('2010-01-01').add(index, 'days').format('YYYY-MM-DD'),
    level,
  }));
  return computeChartLayout(points, WIDTH);
}

it.each([
  [3.5, 'M34.0,67.0L334.0,67.0'],
  [7, 'M34.0,10.0L334.0,10.0'],
])('draws a constant level of %d across the plot', (level, expectedPath) => {
  expect(computeDailyLayout([level, level]).linePath).toBe(expectedPath);
});

it.each([
  [
    [3.5, 3.5],
    ['3.45', '3.50', '3.55'],
  ],
  [
    [3.45, 4.1],
    ['3.40', '3.60', '3.80', '4.00'],
  ],
  [
    [1, 7],
    ['2.00', '4.00', '6.00'],
  ],
])('labels levels %j with round values', (levels, expectedLabels) => {
  expect(computeDailyLayout(levels).levelTicks.map(tick => tick.label)).toEqual(expectedLabels);
});

it.each([
  [1, ['1 Jan']],
  [2, ['1 Jan', '2 Jan']],
  [31, ['1 Jan', '11 Jan', '21 Jan', '31 Jan']],
  [366, ['Jan 2010', 'Jul 2010', 'Jan 2011']],
])('labels the dates of %i days', (dayCount, expectedLabels) => {
  const {dateTicks} = computeDailyLayout(Array(dayCount).fill(3.5));

  expect(dateTicks.map(tick => tick.label)).toEqual(expectedLabels);
});

describe('with 5,000 points', () => {
  const layout = computeDailyLayout(
    Array.from({length: 5_000}, (_, index) => (index === 1_234 ? 4 : 3)),
  );

  it('draws at most two vertices for every 5 pixels', () => {
    expect(layout.linePath.split('L').length).toBeLessThanOrEqual(122);
  });

  it('keeps a peak of one day', () => {
    expect(layout.linePath).toContain('L108.1,23.2L');
  });

  it('selects from all points, drawn or not', () => {
    expect(findNearestPoint(layout.points, 34.6).date).toBe('2010-01-11');
  });
});

import type {LevelPoint} from '@tramline/domain';
import {useMemo, useState, type ReactNode} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import {Gesture, GestureDetector, type ComposedGesture} from 'react-native-gesture-handler';
import {translate} from '@/i18n';
import {formatDay} from '@/i18n/dates';
import {formatLevel} from '@/i18n/numbers';
import {SPACING} from '@/theme';
import {Text} from '../Text/Text';
import {computeChartLayout, findNearestPoint, type PlottedPoint} from './chartLayout';
import {ChartPlot} from './ChartPlot';
import {useStyles} from './styles';

const DRAG_THRESHOLD = 6;
const LONG_PRESS_MS = 200;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** A horizontal drag, a tap or a long press. A vertical drag fails all three, and scrolls. */
function createScrubGesture(onScrub: (x: number) => void): ComposedGesture {
  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(event => onScrub(event.x)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(event => onScrub(event.x)),
    Gesture.Pan()
      .runOnJS(true)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(event => onScrub(event.x))
      .onUpdate(event => onScrub(event.x)),
  );
}

function Tooltip({point, chartWidth}: {point: PlottedPoint; chartWidth: number}): ReactNode {
  const styles = useStyles();
  const position =
    point.x > chartWidth / 2
      ? {right: chartWidth - point.x + SPACING.md}
      : {left: point.x + SPACING.md};
  return (
    <View style={[styles.tooltip, position]}>
      <Text variant="score" color="background">
        {formatLevel(point.level)}
      </Text>
      <Text variant="small" color="background">
        {formatDay(point.date)}
      </Text>
    </View>
  );
}

/** `points` are in date order, and there is at least one. */
export function LevelChart({points}: {points: LevelPoint[]}): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();
  const layout = useMemo(() => computeChartLayout(points, width), [points, width]);
  const gesture = useMemo(
    () => createScrubGesture(x => setSelectedDate(findNearestPoint(layout.points, x).date)),
    [layout],
  );
  const selectedPoint = layout.points.find(point => point.date === selectedDate);
  const announcedPoint = selectedPoint ?? layout.points.at(-1)!;

  function selectAdjacentPoint({nativeEvent}: AccessibilityActionEvent): void {
    const offset = nativeEvent.actionName === 'increment' ? 1 : -1;
    const adjacentPoint = layout.points[layout.points.indexOf(announcedPoint) + offset];
    setSelectedDate((adjacentPoint ?? announcedPoint).date);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={translate('statistics.chart.label')}
        aria-valuetext={`${formatDay(announcedPoint.date)}: ${formatLevel(announcedPoint.level)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentPoint}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}>
        {width > 0 && <ChartPlot layout={layout} selectedPoint={selectedPoint} />}
        {selectedPoint && <Tooltip point={selectedPoint} chartWidth={width} />}
      </View>
    </GestureDetector>
  );
}

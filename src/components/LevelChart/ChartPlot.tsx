import {Fragment, type ReactNode} from 'react';
import Svg, {Circle, Line, Path, Text as SvgText} from 'react-native-svg';
import {TYPOGRAPHY, useTheme} from '@/theme';
import {CHART_HEIGHT, PLOT, type ChartLayout, type PlottedPoint} from './chartLayout';

interface ChartPlotProps {
  layout: ChartLayout;
  selectedPoint?: PlottedPoint;
}

export function ChartPlot({layout, selectedPoint}: ChartPlotProps): ReactNode {
  const {colors} = useTheme();
  const {fontFamily, fontSize} = TYPOGRAPHY.small;
  const labelProps = {fontFamily, fontSize, fill: colors.textMuted};
  const marker = selectedPoint ?? layout.points.at(-1)!;

  return (
    <Svg width={layout.width} height={CHART_HEIGHT}>
      <Path d={layout.areaPath} fill={colors.primaryContainer} />
      {layout.levelTicks.map(({y, label}) => (
        <Fragment key={label}>
          <Line x1={PLOT.left} x2={layout.width} y1={y} y2={y} stroke={colors.border} />
          <SvgText {...labelProps} x={0} y={y + 4}>
            {label}
          </SvgText>
        </Fragment>
      ))}
      {layout.dateTicks.map(({x, label, anchor}) => (
        <SvgText key={label} {...labelProps} x={x} y={CHART_HEIGHT - 6} textAnchor={anchor}>
          {label}
        </SvgText>
      ))}
      <Path
        d={layout.linePath}
        fill="none"
        stroke={colors.primaryText}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {selectedPoint && (
        <Line x1={marker.x} x2={marker.x} y1={0} y2={PLOT.bottom} stroke={colors.textMuted} />
      )}
      <Circle
        cx={marker.x}
        cy={marker.y}
        r={6}
        fill={colors.primaryText}
        stroke={colors.surface}
        strokeWidth={2.5}
      />
    </Svg>
  );
}

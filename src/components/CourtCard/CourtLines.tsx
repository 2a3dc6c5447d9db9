import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme, type ColorName} from '@/theme';

// In feet: the 78 × 36 outline, the tramlines, the service lines, the centre line and the net.
const COURT_PATH =
  'M0 0H78V36H0Z M0 4.5H78 M0 31.5H78 M18 4.5V31.5 M60 4.5V31.5 M18 18H60 M39 -1.5V37.5';

export function CourtLines({width, color}: {width: number; color: ColorName}): ReactNode {
  const {colors} = useTheme();
  return (
    <Svg width={width} height={width / 2} viewBox="-1 -2 80 40">
      <Path d={COURT_PATH} stroke={colors[color]} strokeWidth={0.5} fill="none" />
    </Svg>
  );
}

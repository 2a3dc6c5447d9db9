import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from '@/theme';

export function Logo({size}: {size: number}): ReactNode {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={17} fill={colors.primary} />
        <Path
          d="M24 13 15 51M43 13 34 51M20.7 27h19M17.6 40h19"
          stroke={colors.onPrimary}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
        <Circle cx={47.5} cy={46.5} r={6} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}

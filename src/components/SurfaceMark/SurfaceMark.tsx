import type {Surface} from '@tramline/domain';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '@/theme';
import {CourtLines} from '../CourtCard/CourtLines';
import {styles} from './styles';

/** A swatch in the colour of a court's surface, for a chip. */
export function SurfaceSwatch({surface}: {surface: Surface}): ReactNode {
  const {colors} = useTheme();
  return <View style={[styles.swatch, {backgroundColor: colors[`${surface}Surface`]}]} />;
}

/** A small court in the colour of its surface, for a list row. */
export function SurfaceTile({surface}: {surface: Surface}): ReactNode {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[styles.tile, {backgroundColor: colors[`${surface}Surface`]}]}>
      <CourtLines width={50} color="onCourt" />
    </View>
  );
}

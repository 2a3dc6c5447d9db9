import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme';

export const styles = StyleSheet.create({
  tile: {flex: 1, gap: 0, paddingVertical: 10, paddingLeft: SPACING.md, paddingRight: 2},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  pair: {flexDirection: 'row', flexGrow: 1, gap: SPACING.sm},
});

import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme';
import {ICON_BUTTON_SIZE} from '../IconButton/styles';

export const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: {flex: 1},
  side: {minWidth: ICON_BUTTON_SIZE},
  wideSide: {minWidth: 2 * ICON_BUTTON_SIZE + SPACING.sm},
  actions: {justifyContent: 'flex-end'},
});

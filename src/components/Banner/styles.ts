import {StyleSheet} from 'react-native';
import {RADIUS, SPACING} from '@/theme';

export const styles = StyleSheet.create({
  banner: {paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADIUS.field},
  message: {flex: 1},
});

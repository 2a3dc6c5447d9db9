import {StyleSheet} from 'react-native';
import {SIZE, SPACING} from '@/theme';

export const styles = StyleSheet.create({
  header: {minHeight: SIZE.chip, marginBottom: -SPACING.xs, justifyContent: 'space-between'},
});

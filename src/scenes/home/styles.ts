import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme';

export const styles = StyleSheet.create({
  level: {flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 0, marginBottom: SPACING.xs},
});

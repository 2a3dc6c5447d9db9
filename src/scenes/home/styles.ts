import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme';

export const styles = StyleSheet.create({
  level: {flexWrap: 'wrap', marginBottom: SPACING.xs},
});

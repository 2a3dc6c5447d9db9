import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme';

export const styles = StyleSheet.create({
  month: {paddingTop: 2, paddingBottom: SPACING.sm},
  match: {paddingBottom: 10},
});

import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme';

export const styles = StyleSheet.create({
  scoreCard: {gap: SPACING.sm, paddingBottom: SPACING.md},
  scoreCardHeader: {flexWrap: 'wrap', justifyContent: 'space-between'},
  action: {flex: 1, paddingHorizontal: SPACING.sm},
  dispute: {flexGrow: 1, paddingHorizontal: SPACING.sm},
  confirm: {flexGrow: 3, paddingHorizontal: SPACING.sm},
});

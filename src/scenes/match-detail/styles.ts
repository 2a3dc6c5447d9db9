import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme';

export const styles = StyleSheet.create({
  scoreCard: {gap: SPACING.sm, paddingBottom: SPACING.md},
  scoreCardHeader: {justifyContent: 'space-between'},
  mainAction: {flex: 2},
  action: {flex: 1, paddingHorizontal: SPACING.sm},
});

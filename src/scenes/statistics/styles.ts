import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme';

export const styles = StyleSheet.create({
  listHeader: {paddingBottom: SPACING.md},
  tiles: {alignItems: 'stretch'},
  rateCard: {gap: SPACING.md},
});

import {StyleSheet} from 'react-native';
import {SIZE, SPACING} from '@/theme';

export const styles = StyleSheet.create({
  inviteCard: {paddingTop: SPACING.lg, paddingBottom: SPACING.sm},
  inviteRow: {flexWrap: 'wrap', justifyContent: 'space-between'},
  inviteCode: {letterSpacing: 1.5},
  replaceButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: SIZE.chip,
  },
  disabled: {opacity: 0.5},
});

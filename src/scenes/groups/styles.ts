import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme';

export const styles = StyleSheet.create({
  listHeader: {paddingBottom: SPACING.md},
  figures: {flexWrap: 'wrap', marginTop: SPACING.md},
});

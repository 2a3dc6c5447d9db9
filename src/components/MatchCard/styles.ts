import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme';

export const styles = StyleSheet.create({
  card: {paddingTop: SPACING.md, paddingBottom: 10, gap: 6},
  header: {minHeight: 22},
});

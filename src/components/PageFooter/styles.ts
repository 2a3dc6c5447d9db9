import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme';

export const styles = StyleSheet.create({
  footer: {alignItems: 'center', padding: SPACING.lg},
});

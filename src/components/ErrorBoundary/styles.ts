import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme';

export const styles = StyleSheet.create({
  content: {flex: 1, justifyContent: 'center', padding: SPACING.lg},
});

import {StyleSheet} from 'react-native';
import {SIZE, SPACING} from '@/theme';

export const styles = StyleSheet.create({
  seasonButton: {flex: 1, minHeight: SIZE.touchTarget, justifyContent: 'center'},
  listHeader: {paddingBottom: SPACING.md},
});

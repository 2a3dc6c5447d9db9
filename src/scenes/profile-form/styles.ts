import {StyleSheet} from 'react-native';
import {SIZE, SPACING} from '@/theme';

export const styles = StyleSheet.create({
  setupHeader: {padding: SPACING.lg, paddingTop: SPACING.xl},
  photoActions: {flexShrink: 1},
  failureAction: {flexGrow: 1, flexShrink: 1, marginTop: SPACING.xs},
  spread: {justifyContent: 'space-between'},
  levelTrack: {paddingHorizontal: SIZE.chip / 2},
  levelMarks: {gap: 0, justifyContent: 'space-between'},
  levelMark: {width: SIZE.chip, height: SIZE.chip, alignItems: 'center', justifyContent: 'center'},
});

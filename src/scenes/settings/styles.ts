import {StyleSheet} from 'react-native';
import {SPACING} from '@/theme';

export const styles = StyleSheet.create({
  editButton: {alignSelf: 'flex-start', marginTop: SPACING.sm},
  about: {justifyContent: 'center', paddingTop: SPACING.sm},
});

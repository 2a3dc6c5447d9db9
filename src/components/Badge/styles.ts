import {StyleSheet} from 'react-native';
import {RADIUS} from '@/theme';

export const styles = StyleSheet.create({
  badge: {maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADIUS.pill},
});

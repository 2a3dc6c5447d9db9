import {StyleSheet} from 'react-native';
import {RADIUS} from '@/theme';

export const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});

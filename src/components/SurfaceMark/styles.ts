import {StyleSheet} from 'react-native';
import {RADIUS} from '@/theme';

export const styles = StyleSheet.create({
  swatch: {width: 10, height: 10, borderRadius: 3},
  tile: {
    width: 62,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cell,
  },
});

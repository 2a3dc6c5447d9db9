import {StyleSheet} from 'react-native';
import {RADIUS} from '@/theme';

export const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  photo: {position: 'absolute', width: '100%', height: '100%'},
});

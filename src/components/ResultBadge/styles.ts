import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    transform: [{skewX: '-12deg'}],
  },
});

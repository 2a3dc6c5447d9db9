import {StyleSheet} from 'react-native';
import {RADIUS} from '@/theme';

export const GROUP_AVATAR_SIZE = 44;

export const styles = StyleSheet.create({
  avatar: {
    width: GROUP_AVATAR_SIZE,
    height: GROUP_AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});

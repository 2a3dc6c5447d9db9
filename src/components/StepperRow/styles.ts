import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  value: {minWidth: 30},
});

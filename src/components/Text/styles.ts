import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  truncatable: {flexShrink: 1, minWidth: 0},
});

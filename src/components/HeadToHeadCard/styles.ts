import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  header: {justifyContent: 'space-between'},
  opponent: {justifyContent: 'flex-end'},
});

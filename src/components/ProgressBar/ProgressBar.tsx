import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useStyles} from './styles';

/** Illustrates a figure that is also shown as text. `fraction` is from 0 to 1. */
export function ProgressBar({fraction}: {fraction: number}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, {width: `${fraction * 100}%`}]} />
    </View>
  );
}

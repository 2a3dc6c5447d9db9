import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useStyles} from './styles';

/** Scrolls sideways from edge to edge of a parent that has the screen padding. */
export function ChipRow({children}: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

import type {PropsWithChildren, ReactNode, Ref} from 'react';
import {ScrollView} from 'react-native';
import {useStyles} from './styles';

/** Scrolls sideways from edge to edge of a parent that has the screen padding. */
export function ChipRow({ref, children}: PropsWithChildren<{ref?: Ref<ScrollView>}>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

import type {PropsWithChildren, ReactNode, Ref} from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Screen, ScreenFooter} from './Screen';
import {useStyles} from './styles';

/** Keeps the focused field and its error message above the footer while the keyboard is open. */
const FOCUSED_FIELD_OFFSET = 140;

interface FormScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The main button, which stays above the keyboard. */
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** The layout of a form that opens over the tab bar. */
export function FormScreen({header, footer, scrollRef, children}: FormScreenProps): ReactNode {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{opened: bottom}}
        style={[styles.stickyFooter, {paddingBottom: bottom}]}>
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from './styles';

export function Screen({children}: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: top, paddingLeft: left, paddingRight: right}]}>
      {children}
    </View>
  );
}

/** Fixed content between a screen's header and its list. */
export function ScreenToolbar({children}: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

/** Fixed actions below a screen's scrolling content. */
export function ScreenFooter({children}: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

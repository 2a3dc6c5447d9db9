import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useStyles} from './styles';
import {useRefreshControl} from './useRefreshControl';

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

export function ScrollContent({onRefresh, children}: ScrollContentProps): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

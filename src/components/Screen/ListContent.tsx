import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {ReactNode, Ref} from 'react';
import {useStyles} from './styles';
import {useRefreshControl} from './useRefreshControl';

// By default FlashList holds the visible rows in place, which leaves a new first row off screen.
const SHOW_NEW_ROWS = {disabled: true};

interface ListContentProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: () => Promise<unknown>;
}

/** The virtualised counterpart of `ScrollContent`. */
export function ListContent<Item>({onRefresh, ...listProps}: ListContentProps<Item>): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      contentContainerStyle={styles.listContent}
      {...listProps}
    />
  );
}

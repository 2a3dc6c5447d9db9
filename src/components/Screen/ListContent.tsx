import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactNode} from 'react';
import {useStyles} from './styles';
import {useRefreshControl} from './useRefreshControl';

// By default FlashList holds the visible rows in place, which leaves a new first row off screen.
const SHOW_NEW_ROWS = {disabled: true};

interface ListContentProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** The list returns to its first row when this value changes. */
  scrollResetKey?: string;
  onRefresh?: () => Promise<unknown>;
}

/** The virtualised counterpart of `ScrollContent`. */
export function ListContent<Item>({
  scrollResetKey,
  onRefresh,
  ...listProps
}: ListContentProps<Item>): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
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

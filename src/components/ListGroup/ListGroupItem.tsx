import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useStyles} from './styles';

interface ListGroupItemProps extends PropsWithChildren {
  index: number;
  itemCount: number;
}

/** Draws one row's share of a `ListGroup`. */
export function ListGroupItem({index, itemCount, children}: ListGroupItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.firstItem,
        index === itemCount - 1 && styles.lastItem,
      ]}>
      {children}
    </View>
  );
}

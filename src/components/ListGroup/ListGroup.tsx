import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {Card} from '../Card/Card';
import {useStyles} from './styles';

/** A card of rows with a line between each two. A virtualised list uses `ListGroupItem`. */
export function ListGroup({children, ...props}: ViewProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card style={styles.group} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

import type {ReactNode} from 'react';
import {Button, type ButtonAction} from '../Button/Button';
import {Row} from '../Layout/Layout';
import {Text} from '../Text/Text';
import {styles} from './styles';

export function SectionHeader({title, action}: {title: string; action?: ButtonAction}): ReactNode {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="heading" numberOfLines={2}>
        {title}
      </Text>
      {action && <Button variant="link" size="small" {...action} />}
    </Row>
  );
}

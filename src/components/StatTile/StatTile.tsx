import type {ReactNode} from 'react';
import type {ColorName} from '@/theme';
import {Card} from '../Card/Card';
import {Text} from '../Text/Text';
import {styles} from './styles';

interface StatTileProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

export function StatTile({label, value, valueColor}: StatTileProps): ReactNode {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <Text variant="stat" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

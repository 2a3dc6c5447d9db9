import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {translate} from '@/i18n';
import {IconButton} from '../IconButton/IconButton';
import {Row} from '../Layout/Layout';
import {ListRow} from '../ListRow/ListRow';
import {Text} from '../Text/Text';
import {styles} from './styles';

interface StepperRowProps {
  title: string;
  subtitle?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

/** A row of a `ListGroup` that sets a number without the keyboard. */
export function StepperRow({
  title,
  subtitle,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Row gap="xs">
          <IconButton
            icon={Minus}
            label={translate('common.decrease', {label: title})}
            isDisabled={value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
          />
          <Text variant="score" aria-live="polite" isCentered style={styles.value}>
            {formatValue(value)}
          </Text>
          <IconButton
            icon={Plus}
            label={translate('common.increase', {label: title})}
            isDisabled={value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
          />
        </Row>
      }
    />
  );
}

import moment from 'moment';
import type {ReactNode} from 'react';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {formatLongDay} from '@/i18n/dates';
import {useStyles} from './styles';

interface DayCellProps {
  date: string;
  isSelected: boolean;
  onPress: () => void;
}

export function DayCell({date, isSelected, onPress}: DayCellProps): ReactNode {
  const styles = useStyles();
  const day = moment.utc(date);
  return (
    <Touchable
      aria-label={formatLongDay(date)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.dayCell, isSelected && styles.selectedDayCell]}>
      <Text variant="caption" color={isSelected ? 'onPrimary' : 'textMuted'}>
        {day.format('ddd')}
      </Text>
      <Text variant="score" color={isSelected ? 'onPrimary' : 'text'}>
        {day.date()}
      </Text>
    </Touchable>
  );
}

import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Sheet} from '../Sheet/Sheet';
import type {SheetHandle} from '../Sheet/useSheet';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {useStyles} from './styles';

const START_TIMES = Array.from({length: 24}, (_, hour) => String(hour).padStart(2, '0')).flatMap(
  hour => [`${hour}:00`, `${hour}:30`],
);
const END_TIMES = [...START_TIMES.slice(1), '24:00'];

/** Every time is a wall-clock time, `HH:mm`. */
interface TimeSheetProps {
  controller: SheetHandle;
  title: string;
  value: string;
  /** Offers 24:00 instead of 00:00. */
  isEndTime?: boolean;
  onChange: (time: string) => void;
}

export function TimeSheet({
  controller,
  title,
  value,
  isEndTime,
  onChange,
}: TimeSheetProps): ReactNode {
  const styles = useStyles();

  function handleChange(time: string): void {
    onChange(time);
    controller.close();
  }

  return (
    <Sheet controller={controller} title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {(isEndTime ? END_TIMES : START_TIMES).map(time => (
          <Touchable
            key={time}
            role="radio"
            aria-checked={time === value}
            onPress={() => handleChange(time)}
            style={[styles.cell, time === value && styles.selected]}>
            <Text variant="label" color={time === value ? 'onPrimary' : 'text'}>
              {time}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

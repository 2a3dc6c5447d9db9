import type {ReactNode} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {Chip} from '@/components/Chip/Chip';
import {useSheet} from '@/components/Sheet/useSheet';
import {TimeSheet} from '@/components/TimeSheet/TimeSheet';

interface TimeChipProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  isEndTime?: boolean;
}

/** Shows one `HH:mm` field of a react-hook-form form, and opens the sheet that changes it. */
export function TimeChip<Values extends FieldValues>({
  control,
  name,
  label,
  isEndTime,
}: TimeChipProps<Values>): ReactNode {
  const {field} = useController({control, name});
  const sheet = useSheet();
  return (
    <View>
      <Chip
        hasOptions
        label={field.value}
        accessibilityLabel={`${label}, ${field.value}`}
        onPress={sheet.open}
      />
      <TimeSheet
        controller={sheet}
        title={label}
        value={field.value}
        isEndTime={isEndTime}
        onChange={field.onChange}
      />
    </View>
  );
}

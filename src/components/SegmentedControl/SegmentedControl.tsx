import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {OptionProps} from '../OptionList/OptionList';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {useStyles} from './styles';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: OptionProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{top: 3, bottom: 3}}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text variant="label" color={isSelected ? 'background' : 'textMuted'} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {OptionProps} from '../OptionList/OptionList';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {useStyles} from './styles';

export function TopTabs<Value>({label, options, value, onChange}: OptionProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}>
            <Text variant="bodyStrong" color={isSelected ? 'text' : 'textMuted'} numberOfLines={1}>
              {option.label}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

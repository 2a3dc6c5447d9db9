import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import type {OptionProps} from '../OptionList/OptionList';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {useStyles} from './styles';

/** The tabs share the width, and scroll when large text makes them wider than the screen. */
export function TopTabs<Value>({label, options, value, onChange}: OptionProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.bar}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}>
            <Text variant="bodyStrong" color={isSelected ? 'text' : 'textMuted'}>
              {option.label}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

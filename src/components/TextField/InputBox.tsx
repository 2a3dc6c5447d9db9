import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import type {LucideIcon} from 'lucide-react-native';
import {MAX_FONT_SCALE, useTheme} from '@/theme';
import type {ButtonAction} from '../Button/Button';
import {Icon} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';
import {useStyles} from './styles';

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  icon?: LucideIcon;
  action?: ButtonAction & {icon: LucideIcon};
  isInvalid?: boolean;
}

export function InputBox({
  label,
  icon,
  action,
  isInvalid,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} color="textMuted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        keyboardAppearance={theme.name}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={theme.colors.textMuted}
        cursorColor={theme.colors.primaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Icon icon={action.icon} color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

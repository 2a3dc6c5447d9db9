import {RESET_CODE_LENGTH, type PasswordReset} from '@tramline/domain';
import {useState, type ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {TextInput, View} from 'react-native';
import {Field} from '@/components/Field/Field';
import {Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {SERVER_ERROR_TYPE} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
import {useTheme} from '@/theme';
import {parseCodeInput} from './parseCodeInput';
import {useStyles} from './styles';

interface CodeFieldProps {
  control: Control<PasswordReset>;
  onComplete: () => void;
}

/** One invisible input covers the cells, so that paste, autofill and screen readers see one field. */
export function CodeField({control, onComplete}: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {field, fieldState} = useController({control, name: 'code'});
  const {error} = fieldState;
  const errorMessage =
    error?.type === SERVER_ERROR_TYPE ? error.message : translate('auth.reset.codeInvalid');
  const activeIndex = Math.min(field.value.length, RESET_CODE_LENGTH - 1);

  function handleChangeText(text: string): void {
    const code = parseCodeInput(text, field.value);
    field.onChange(code);
    if (code.length === RESET_CODE_LENGTH) {
      onComplete();
    }
  }

  return (
    <Field label={translate('auth.reset.code')} error={error && errorMessage}>
      <View>
        <Row aria-hidden>
          {Array.from({length: RESET_CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                error && styles.invalidCell,
                isFocused && index === activeIndex && styles.activeCell,
              ]}>
              <Text variant="stat">{field.value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={field.ref}
          aria-label={translate('auth.reset.code')}
          value={field.value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="one-time-code"
          autoFocus
          inputMode="numeric"
          keyboardAppearance={theme.name}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

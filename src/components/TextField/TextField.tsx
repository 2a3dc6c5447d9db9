import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactNode} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {translate} from '@/i18n';
import {Field} from '../Field/Field';
import {InputBox, type InputBoxProps} from './InputBox';

/** The error type for `setError` whose message is already in the user's language. */
export const SERVER_ERROR_TYPE = 'server';

interface TextFieldProps<Values extends FieldValues, Output> extends InputBoxProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Says how to fix a value that the form's schema rejects. */
  invalidMessage: string;
  hint?: string;
}

/** A labelled text input, bound to one field of a react-hook-form form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  hint,
  secureTextEntry,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {field, fieldState} = useController({control, name});
  const [isRevealed, setIsRevealed] = useState(false);
  const errorMessage =
    fieldState.error?.type === SERVER_ERROR_TYPE ? fieldState.error.message : invalidMessage;
  const revealAction = {
    icon: isRevealed ? EyeOff : Eye,
    label: translate(isRevealed ? 'common.hidePassword' : 'common.showPassword'),
    onPress: () => setIsRevealed(!isRevealed),
  };

  return (
    <Field label={inputProps.label} hint={hint} error={fieldState.error && errorMessage}>
      <InputBox
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        isInvalid={fieldState.invalid}
        secureTextEntry={secureTextEntry && !isRevealed}
        action={secureTextEntry ? revealAction : undefined}
        {...inputProps}
      />
    </Field>
  );
}

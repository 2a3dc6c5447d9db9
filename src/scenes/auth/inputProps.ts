import type {InputBoxProps} from '@/components/TextField/InputBox';
import {translate} from '@/i18n';

export function getEmailFieldProps(): InputBoxProps & {invalidMessage: string} {
  return {
    label: translate('auth.email'),
    invalidMessage: translate('auth.emailInvalid'),
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
    inputMode: 'email',
  };
}

export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'go',
} satisfies Partial<InputBoxProps>;

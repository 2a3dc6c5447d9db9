import type {ReactNode} from 'react';
import {TextField} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
import {EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS} from './inputProps';
import type {CredentialsViewModel} from './useCredentialsViewModel';

export function CredentialFields({viewModel}: {viewModel: CredentialsViewModel}): ReactNode {
  const {control, isSignUp, focusPassword, submit} = viewModel;
  return (
    <>
      <TextField
        control={control}
        name="email"
        label={translate('auth.email')}
        invalidMessage={translate('auth.emailInvalid')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={focusPassword}
      />
      <TextField
        control={control}
        name="password"
        label={translate('auth.password')}
        hint={isSignUp ? translate('auth.passwordRule') : undefined}
        invalidMessage={translate(isSignUp ? 'auth.passwordRule' : 'auth.passwordMissing')}
        {...PASSWORD_INPUT_PROPS}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}

        onSubmitEditing={() => submit()}
      />
    </>
  );
}

import type {ReactNode} from 'react';
import {TextField} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
import {getEmailFieldProps, PASSWORD_INPUT_PROPS} from './inputProps';
import type {CredentialsViewModel} from './useCredentialsViewModel';

export function CredentialFields({viewModel}: {viewModel: CredentialsViewModel}): ReactNode {
  const {control, isSignUp, focusPassword, submit} = viewModel;
  return (
    <>
      <TextField
        control={control}
        name="email"
        {...getEmailFieldProps()}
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

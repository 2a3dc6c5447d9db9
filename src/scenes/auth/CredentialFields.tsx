import type {ReactNode} from 'react';
import {TextField} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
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
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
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
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
    </>
  );
}

import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {translate} from '@/i18n';
import {AuthLayout} from './AuthLayout';
import {CredentialFields} from './CredentialFields';
import {useCredentialsViewModel} from './useCredentialsViewModel';

export function SignInScene(): ReactNode {
  const viewModel = useCredentialsViewModel('signin');
  return (
    <AuthLayout
      tagline={translate('auth.tagline')}
      footerPrompt={translate('auth.newHere')}
      footerAction={{label: translate('auth.createAnAccount'), onPress: viewModel.openSignUp}}>
      <CredentialFields viewModel={viewModel} />
      <Button
        label={translate('auth.signIn')}
        isLoading={viewModel.isSubmitting}
        onPress={viewModel.submit}
      />
      <Button
        variant="link"
        size="small"
        label={translate('auth.forgot.link')}
        onPress={viewModel.openForgotPassword}
      />
    </AuthLayout>
  );
}

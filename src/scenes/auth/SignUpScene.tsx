import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {AuthLayout} from './AuthLayout';
import {CredentialFields} from './CredentialFields';
import {useCredentialsViewModel} from './useCredentialsViewModel';

export function SignUpScene(): ReactNode {
  const viewModel = useCredentialsViewModel('signup');
  return (
    <AuthLayout
      tagline={translate('auth.signUpTagline')}
      footerPrompt={translate('auth.haveAccount')}
      footerAction={{label: translate('auth.signIn'), onPress: viewModel.goBack}}>
      <CredentialFields viewModel={viewModel} />
      <Button
        label={translate('auth.createAccount')}
        isLoading={viewModel.isSubmitting}
        onPress={viewModel.submit}
      />
      <Text variant="caption" color="textMuted" isCentered>
        {translate('auth.dataUse')}
      </Text>
    </AuthLayout>
  );
}

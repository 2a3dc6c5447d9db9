import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {IntroCard} from '@/components/IntroCard/IntroCard';
import {TextField} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
import {getEmailFieldProps} from '../auth/inputProps';
import {ResetLayout} from './ResetLayout';
import {useForgotPasswordViewModel} from './useForgotPasswordViewModel';

export function ForgotPasswordScene(): ReactNode {
  const {control, submission, skipToCode} = useForgotPasswordViewModel();
  return (
    <ResetLayout submitLabel={translate('auth.forgot.send')} submission={submission}>
      <IntroCard
        icon={KeyRound}
        title={translate('auth.forgot.heading')}
        message={translate('auth.forgot.message')}
      />
      <TextField
        control={control}
        name="email"
        {...getEmailFieldProps()}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submission.submit()}
      />
      <Button
        variant="link"
        size="small"
        label={translate('auth.forgot.haveCode')}
        onPress={skipToCode}
      />
    </ResetLayout>
  );
}

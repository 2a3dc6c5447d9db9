import {RESET_CODE_MINUTES} from '@tramline/domain';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type {ReactNode} from 'react';
import {Button} from '@/components/Button/Button';
import {IntroCard} from '@/components/IntroCard/IntroCard';
import {Column} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {TextField} from '@/components/TextField/TextField';
import {translate} from '@/i18n';
import {PASSWORD_INPUT_PROPS} from '../auth/inputProps';
import {CodeField} from './CodeField';
import {ResetLayout} from './ResetLayout';
import {useResetPasswordViewModel} from './useResetPasswordViewModel';

export function ResetPasswordScene(): ReactNode {
  const {email, control, submission, resend, focusPassword} = useResetPasswordViewModel();
  const seconds = resend.remainingSeconds;
  return (
    <ResetLayout submitLabel={translate('auth.reset.submit')} submission={submission}>
      <IntroCard
        icon={MailCheck}
        title={translate('auth.reset.heading')}
        subtitle={email}
        message={translate('auth.reset.message', {minutes: RESET_CODE_MINUTES})}
      />
      <CodeField control={control} onComplete={focusPassword} />
      <TextField
        control={control}
        name="password"
        label={translate('auth.reset.password')}
        hint={translate('auth.passwordRule')}
        invalidMessage={translate('auth.passwordRule')}
        {...PASSWORD_INPUT_PROPS}
        autoComplete="new-password"
        onSubmitEditing={() => submission.submit()}
      />
      <Column>
        <Button
          variant="link"
          size="small"
          label={translate(seconds > 0 ? 'auth.reset.resendIn' : 'auth.reset.resend', {seconds})}
          isLoading={resend.isSubmitting}
          isDisabled={resend.isDisabled}
          onPress={resend.submit}
        />
        <Text variant="caption" color="textMuted" isCentered>
          {translate('auth.reset.noMail')}
        </Text>
      </Column>
    </ResetLayout>
  );
}

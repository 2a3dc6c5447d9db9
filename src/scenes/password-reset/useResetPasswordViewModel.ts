import {zodResolver} from '@hookform/resolvers/zod';
import {passwordResetSchema, type PasswordReset} from '@tramline/domain';
import {useForm, type Control} from 'react-hook-form';
import {showSuccessToast} from '@/components/Toast/Toast';
import {
  useRequestResetCodeMutation,
  useResetPasswordMutation,
} from '@/data/endpoints/passwordReset';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {useAppNavigation, useRouteParams} from '../routes';
import {createInlineErrorHandler} from '../shared/createInlineErrorHandler';
import {useSubmit, type Submission} from '../shared/useSubmit';
import {useCountdown} from './useCountdown';

/** Gives a mail time to arrive, since a new code replaces it and only three are sent an hour. */
const RESEND_DELAY_SECONDS = 30;

interface ResetPasswordViewModel {
  email: string;
  control: Control<PasswordReset>;
  submission: Submission;
  resend: Submission & {remainingSeconds: number; isDisabled: boolean};
  focusPassword: () => void;
}

export function useResetPasswordViewModel(): ResetPasswordViewModel {
  const navigation = useAppNavigation();
  const {email} = useRouteParams<'ResetPassword'>();
  const isOnline = useIsOnline();
  const {remainingSeconds, restart: restartCountdown} = useCountdown(RESEND_DELAY_SECONDS);
  const [requestResetCode] = useRequestResetCodeMutation();
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm<PasswordReset>({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: {email, code: '', password: ''},
  });

  async function changePassword(reset: PasswordReset): Promise<void> {
    await resetPassword(reset).unwrap();
    navigation.popTo('SignIn', {email});
    showSuccessToast(translate('auth.reset.done'));
  }

  async function resendCode(): Promise<void> {
    await requestResetCode(email).unwrap();
    restartCountdown();
    form.resetField('code');
    form.setFocus('code');
    showSuccessToast(translate('auth.reset.resent'));
  }

  return {
    email,
    control: form.control,
    submission: useSubmit(
      form.handleSubmit(changePassword),
      createInlineErrorHandler(form.setError, {
        reset_code_wrong: 'code',
        reset_code_expired: 'code',
        reset_code_locked: 'code',
      }),
    ),
    resend: {
      ...useSubmit(resendCode),
      remainingSeconds,
      isDisabled: remainingSeconds > 0 || !isOnline,
    },
    focusPassword: () => form.setFocus('password'),
  };
}

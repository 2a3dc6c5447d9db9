import {zodResolver} from '@hookform/resolvers/zod';
import {resetCodeRequestSchema, type ResetCodeRequest} from '@tramline/domain';
import {useForm, type Control} from 'react-hook-form';
import {useRequestResetCodeMutation} from '@/data/endpoints/passwordReset';
import {useAppNavigation, useRouteParams} from '../routes';
import {createInlineErrorHandler} from '../shared/createInlineErrorHandler';
import {useSubmit, type Submission} from '../shared/useSubmit';

interface ForgotPasswordViewModel {
  control: Control<ResetCodeRequest>;
  submission: Submission;
  /** Opens the next step without replacing the code that the user already has. */
  skipToCode: () => void;
}

export function useForgotPasswordViewModel(): ForgotPasswordViewModel {
  const navigation = useAppNavigation();
  const [requestResetCode] = useRequestResetCodeMutation();
  const {control, handleSubmit, setError} = useForm<ResetCodeRequest>({
    resolver: zodResolver(resetCodeRequestSchema),
    defaultValues: useRouteParams<'ForgotPassword'>(),
  });

  function openCodeStep({email}: ResetCodeRequest): void {
    navigation.navigate('ResetPassword', {email});
  }

  async function sendCode(request: ResetCodeRequest): Promise<void> {
    await requestResetCode(request.email).unwrap();
    openCodeStep(request);
  }

  return {
    control,
    submission: useSubmit(
      handleSubmit(sendCode),
      createInlineErrorHandler(setError, {too_many_reset_codes: 'email'}),
    ),
    skipToCode: handleSubmit(openCodeStep),
  };
}

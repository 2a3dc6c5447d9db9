import {zodResolver} from '@hookform/resolvers/zod';
import {signInSchema, signUpSchema, type Credentials} from '@tramline/domain';
import {useForm, type Control} from 'react-hook-form';
import {useAppDispatch} from '@/data/hooks';
import {authenticateUser} from '@/data/session/sessionThunks';
import {useAppNavigation, useRouteParams} from '../routes';
import {createInlineErrorHandler} from '../shared/createInlineErrorHandler';
import {useSubmit, type Submission} from '../shared/useSubmit';

export interface CredentialsViewModel extends Submission {
  control: Control<Credentials>;
  isSignUp: boolean;
  focusPassword: () => void;
  openSignUp: () => void;
  openForgotPassword: () => void;
  goBack: () => void;
}

export function useCredentialsViewModel(operation: 'signin' | 'signup'): CredentialsViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const email = useRouteParams<'SignIn'>()?.email ?? '';
  const isSignUp = operation === 'signup';
  const form = useForm<Credentials>({
    resolver: zodResolver(isSignUp ? signUpSchema : signInSchema),
    values: {email, password: ''},
  });

  function openForgotPassword(): void {
    // The forgotten password and its error must be gone when the reset returns here.
    form.resetField('password');
    navigation.navigate('ForgotPassword', {email: form.getValues('email')});
  }

  const submission = useSubmit(
    form.handleSubmit(credentials => dispatch(authenticateUser(operation, credentials))),
    createInlineErrorHandler(form.setError, {
      email_taken: 'email',
      invalid_credentials: 'password',
      rate_limited: 'password',
    }),
  );

  return {
    ...submission,
    control: form.control,
    isSignUp,
    focusPassword: () => form.setFocus('password'),
    openSignUp: () => navigation.navigate('SignUp'),
    openForgotPassword,
    goBack: navigation.goBack,
  };
}

import {zodResolver} from '@hookform/resolvers/zod';
import {signInSchema, signUpSchema, type Credentials, type RequestError} from '@tramline/domain';
import {useForm, type Control} from 'react-hook-form';
import {SERVER_ERROR_TYPE} from '@/components/TextField/TextField';
import {useAppDispatch} from '@/data/hooks';
import {authenticateUser} from '@/data/session/sessionThunks';
import {translateError} from '@/i18n';
import {useAppNavigation, useRouteParams} from '../routes';
import {useSubmit, type Submission} from '../shared/useSubmit';

const ERROR_FIELDS: Partial<Record<RequestError['code'], keyof Credentials>> = {
  email_taken: 'email',
  invalid_credentials: 'password',
  rate_limited: 'password',
};

export interface CredentialsViewModel extends Submission {
  control: Control<Credentials>;
  isSignUp: boolean;
  focusPassword: () => void;
  openSignUp: () => void;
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

  function showInlineError(error: RequestError): boolean {
    const field = ERROR_FIELDS[error.code];
    if (field) {
      form.setError(field, {type: SERVER_ERROR_TYPE, message: translateError(error)});
    }
    return field !== undefined;
  }

  const submission = useSubmit(
    form.handleSubmit(credentials => dispatch(authenticateUser(operation, credentials))),
    showInlineError,
  );

  return {
    ...submission,
    control: form.control,
    isSignUp,
    focusPassword: () => form.setFocus('password'),
    openSignUp: () => navigation.navigate('SignUp'),
    goBack: navigation.goBack,
  };
}

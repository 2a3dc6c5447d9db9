import type {PasswordReset} from '@tramline/domain';
import {getLanguage} from '@/i18n';
import {api} from '../api';

const passwordResetApi = api.injectEndpoints({
  endpoints: build => ({
    requestResetCode: build.mutation<null, string>({
      query: email => ({
        method: 'POST',
        path: '/auth/forgot',
        body: {email, language: getLanguage()},
      }),
    }),
    resetPassword: build.mutation<null, PasswordReset>({
      query: body => ({method: 'POST', path: '/auth/reset', body}),
    }),
  }),
});

export const {useRequestResetCodeMutation, useResetPasswordMutation} = passwordResetApi;

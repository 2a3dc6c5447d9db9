import {
  passwordResetSchema,
  refreshTokenSchema,
  resetCodeRequestSchema,
  signInSchema,
  signUpSchema,
} from '@tramline/domain';
import {Router} from 'express';
import type {Context} from '../context';
import {resetPassword, sendResetCode} from './passwordResetService';
import {signIn, signUp} from './service';
import {endSession, refreshSession} from './sessionService';

export function createAuthRouter(context: Context): Router {
  const router = Router();

  router.post('/auth/signup', async (request, response) => {
    response.status(201).json(await signUp(context, signUpSchema.parse(request.body)));
  });

  router.post('/auth/signin', async (request, response) => {
    response.json(await signIn(context, signInSchema.parse(request.body)));
  });

  router.post('/auth/refresh', async (request, response) => {
    const {refreshToken} = refreshTokenSchema.parse(request.body);
    response.json(await refreshSession(context, refreshToken));
  });

  router.post('/auth/signout', async (request, response) => {
    const {refreshToken} = refreshTokenSchema.parse(request.body);
    await endSession(context, refreshToken);
    response.status(204).end();
  });

  router.post('/auth/forgot', async (request, response) => {
    await sendResetCode(context, resetCodeRequestSchema.parse(request.body));
    response.status(202).end();
  });

  router.post('/auth/reset', async (request, response) => {
    await resetPassword(context, passwordResetSchema.parse(request.body));
    response.status(204).end();
  });

  return router;
}

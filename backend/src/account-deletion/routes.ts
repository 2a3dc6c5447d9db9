import {accountDeletionSchema} from '@tramline/domain';
import {Router} from 'express';
import {getProfileId} from '../auth/authenticate';
import type {Context} from '../context';
import {eraseAccount} from './service';

export function createAccountDeletionRouter(context: Context): Router {
  const router = Router();

  router.delete('/me', async (request, response) => {
    const {password} = accountDeletionSchema.parse(request.body);
    await eraseAccount(context, getProfileId(request), password);
    response.status(204).end();
  });

  return router;
}

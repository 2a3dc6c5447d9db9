import {profilePatchSchema} from '@tramline/domain';
import {Router} from 'express';
import {getProfileId} from '../auth/authenticate';
import type {Context} from '../context';
import {editProfile, getProfile} from './service';

export function createProfileRouter(context: Context): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await getProfile(context, getProfileId(request)));
  });

  router.patch('/me', async (request, response) => {
    const patch = profilePatchSchema.parse(request.body);
    response.json(await editProfile(context, getProfileId(request), patch));
  });

  return router;
}

import {createGroupSchema} from '@tramline/domain';
import {Router} from 'express';
import {getProfileId} from '../auth/authenticate';
import type {Context} from '../context';
import {parseId} from '../http/parseId';
import {approveRequest, listMembers, requestMembership} from './membershipService';
import {createGroup, listGroups} from './service';

export function createGroupRouter(context: Context): Router {
  const router = Router();

  router.post('/groups', async (request, response) => {
    const input = createGroupSchema.parse(request.body);
    response.status(201).json(await createGroup(context, getProfileId(request), input));
  });

  router.get('/groups', async (request, response) => {
    response.json({items: await listGroups(context, getProfileId(request))});
  });

  router.get('/groups/:groupId/members', async (request, response) => {
    const groupId = parseId(request.params.groupId);
    response.json({items: await listMembers(context, {groupId, profileId: getProfileId(request)})});
  });

  router.post('/groups/:groupId/requests', async (request, response) => {
    const groupId = parseId(request.params.groupId);
    await requestMembership(context, {groupId, profileId: getProfileId(request)});
    response.status(204).end();
  });

  router.post('/groups/:groupId/requests/:applicantId/approve', async (request, response) => {
    const caller = {groupId: parseId(request.params.groupId), profileId: getProfileId(request)};
    await approveRequest(context, caller, parseId(request.params.applicantId));
    response.status(204).end();
  });

  return router;
}

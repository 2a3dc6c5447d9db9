import {
  createGroupSchema,
  groupPatchSchema,
  groupSearchQuerySchema,
  memberPatchSchema,
} from '@tramline/domain';
import {Router} from 'express';
import {getProfileId} from '../auth/authenticate';
import type {Context} from '../context';
import {parseId} from '../http/parseId';
import {leaveGroup, removeMember} from './leavingService';
import {editMember, listMembers} from './membershipService';
import {parseGroupCaller} from './parseGroupCaller';
import {getRanking} from './rankingService';
import {createRequestRouter} from './requestRoutes';
import {createGroup, editGroup, getGroup, listGroups, searchPublicGroups} from './service';

export function createGroupRouter(context: Context): Router {
  const router = Router();

  router.post('/groups', async (request, response) => {
    const input = createGroupSchema.parse(request.body);
    response.status(201).json(await createGroup(context, getProfileId(request), input));
  });

  router.get('/groups', async (request, response) => {
    response.json({items: await listGroups(context, getProfileId(request))});
  });

  router.get('/public-groups', async (request, response) => {
    const query = groupSearchQuerySchema.parse(request.query);
    response.json(await searchPublicGroups(context, getProfileId(request), query));
  });

  router.get('/groups/:groupId', async (request, response) => {
    response.json(await getGroup(context, parseGroupCaller(request)));
  });

  router.patch('/groups/:groupId', async (request, response) => {
    const caller = parseGroupCaller(request);
    response.json(await editGroup(context, caller, groupPatchSchema.parse(request.body)));
  });

  router.get('/groups/:groupId/ranking', async (request, response) => {
    response.json({items: await getRanking(context, parseGroupCaller(request))});
  });

  router.get('/groups/:groupId/members', async (request, response) => {
    response.json({items: await listMembers(context, parseGroupCaller(request))});
  });

  router.patch('/groups/:groupId/members/:memberId', async (request, response) => {
    const caller = parseGroupCaller(request);
    const memberId = parseId(request.params.memberId);
    const patch = memberPatchSchema.parse(request.body);
    response.json(await editMember(context, caller, memberId, patch));
  });

  router.delete('/groups/:groupId/members/:memberId', async (request, response) => {
    const caller = parseGroupCaller(request);
    const memberId = parseId(request.params.memberId);
    await (memberId === caller.profileId
      ? leaveGroup(context, caller)
      : removeMember(context, caller, memberId));
    response.status(204).end();
  });

  router.use(createRequestRouter(context));

  return router;
}

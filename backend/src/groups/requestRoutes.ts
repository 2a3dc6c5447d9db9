import {inviteSchema} from '@tramline/domain';
import {Router} from 'express';
import {getProfileId} from '../auth/authenticate';
import type {Context} from '../context';
import {parseId} from '../http/parseId';
import {getInvite, getInvitingGroup, replaceInvite} from './inviteService';
import {parseGroupCaller} from './parseGroupCaller';
import {
  acceptInvite,
  approveRequest,
  listRequests,
  rejectRequest,
  requestMembership,
  withdrawRequest,
} from './requestService';

/** Entry requests, and the invite codes that create them. */
export function createRequestRouter(context: Context): Router {
  const router = Router();

  router.post('/groups/:groupId/requests', async (request, response) => {
    await requestMembership(context, parseGroupCaller(request));
    response.status(204).end();
  });

  router.delete('/groups/:groupId/requests', async (request, response) => {
    await withdrawRequest(context, parseGroupCaller(request));
    response.status(204).end();
  });

  router.get('/groups/:groupId/requests', async (request, response) => {
    response.json({items: await listRequests(context, parseGroupCaller(request))});
  });

  router.post('/groups/:groupId/requests/:applicantId/approve', async (request, response) => {
    await approveRequest(context, parseGroupCaller(request), parseId(request.params.applicantId));
    response.status(204).end();
  });

  router.post('/groups/:groupId/requests/:applicantId/reject', async (request, response) => {
    await rejectRequest(context, parseGroupCaller(request), parseId(request.params.applicantId));
    response.status(204).end();
  });

  router.get('/groups/:groupId/invite', async (request, response) => {
    response.json(await getInvite(context, parseGroupCaller(request)));
  });

  router.post('/groups/:groupId/invite/replace', async (request, response) => {
    response.json(await replaceInvite(context, parseGroupCaller(request)));
  });

  // A code is never a path segment, because paths are logged.
  router.get('/invites/group', async (request, response) => {
    response.json(await getInvitingGroup(context, inviteSchema.parse(request.query)));
  });

  router.post('/invites/accept', async (request, response) => {
    const invite = inviteSchema.parse(request.body);
    response.json(await acceptInvite(context, getProfileId(request), invite));
  });

  return router;
}

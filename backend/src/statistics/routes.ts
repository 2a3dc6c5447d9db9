import {Router} from 'express';
import {getProfileId} from '../auth/authenticate';
import type {Context} from '../context';
import {parseGroupCaller} from '../groups/parseGroupCaller';
import {parseId} from '../http/parseId';
import {getPlayerDetail, getStatistics, getSummary} from './service';

export function createStatisticsRouter(context: Context): Router {
  const router = Router();

  router.get('/me/statistics', async (request, response) => {
    response.json(await getStatistics(context, getProfileId(request)));
  });

  router.get('/me/statistics/summary', async (request, response) => {
    response.json(await getSummary(context, getProfileId(request)));
  });

  router.get('/groups/:groupId/members/:profileId', async (request, response) => {
    const profileId = parseId(request.params.profileId);
    response.json(await getPlayerDetail(context, parseGroupCaller(request), profileId));
  });

  return router;
}

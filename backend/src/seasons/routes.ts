import {
  closeSeasonSchema,
  createSeasonSchema,
  seasonInputSchema,
  seasonPatchSchema,
  walkoverSchema,
} from '@tramline/domain';
import {Router, type Request} from 'express';
import {getProfileId} from '../auth/authenticate';
import type {Context} from '../context';
import {parseGroupCaller} from '../groups/parseGroupCaller';
import {parseId} from '../http/parseId';
import type {FixtureCaller, SeasonCaller} from './accessService';
import {createDraft, editDraft, removeDraft} from './draftService';
import {recordWalkover, reopenFixture} from './fixtureService';
import {
  getFixture,
  getSeason,
  listOpenFixtures,
  listOwnDivisions,
  listSeasons,
} from './readService';
import {changeSeasonEnd, closeSeason, startSeason} from './service';
import {withdrawPlayer} from './withdrawalService';

function getSeasonCaller(request: Request<{seasonId: string}>): SeasonCaller {
  return {seasonId: parseId(request.params.seasonId), profileId: getProfileId(request)};
}

function getFixtureCaller(request: Request<{fixtureId: string}>): FixtureCaller {
  return {fixtureId: parseId(request.params.fixtureId), profileId: getProfileId(request)};
}

export function createSeasonRouter(context: Context): Router {
  const router = Router();

  router.get('/groups/:groupId/seasons', async (request, response) => {
    const caller = parseGroupCaller(request);
    response.json({items: await listSeasons(context, caller)});
  });

  router.post('/groups/:groupId/seasons', async (request, response) => {
    const caller = parseGroupCaller(request);
    const input = createSeasonSchema.parse(request.body);
    const {season, isNew} = await createDraft(context, caller, input);
    response.status(isNew ? 201 : 200).json(season);
  });

  router.get('/seasons/:seasonId', async (request, response) => {
    response.json(await getSeason(context, getSeasonCaller(request)));
  });

  router.put('/seasons/:seasonId', async (request, response) => {
    const caller = getSeasonCaller(request);
    response.json(await editDraft(context, caller, seasonInputSchema.parse(request.body)));
  });

  router.patch('/seasons/:seasonId', async (request, response) => {
    const caller = getSeasonCaller(request);
    response.json(await changeSeasonEnd(context, caller, seasonPatchSchema.parse(request.body)));
  });

  router.delete('/seasons/:seasonId', async (request, response) => {
    await removeDraft(context, getSeasonCaller(request));
    response.status(204).end();
  });

  router.post('/seasons/:seasonId/start', async (request, response) => {
    response.json(await startSeason(context, getSeasonCaller(request)));
  });

  router.post('/seasons/:seasonId/close', async (request, response) => {
    const caller = getSeasonCaller(request);
    response.json(await closeSeason(context, caller, closeSeasonSchema.parse(request.body)));
  });

  router.post('/seasons/:seasonId/players/:playerId/withdraw', async (request, response) => {
    const playerId = parseId(request.params.playerId);
    response.json(await withdrawPlayer(context, getSeasonCaller(request), playerId));
  });

  router.get('/fixtures/:fixtureId', async (request, response) => {
    response.json(await getFixture(context, getFixtureCaller(request)));
  });

  router.post('/fixtures/:fixtureId/walkover', async (request, response) => {
    const caller = getFixtureCaller(request);
    response.json(await recordWalkover(context, caller, walkoverSchema.parse(request.body)));
  });

  router.post('/fixtures/:fixtureId/reopen', async (request, response) => {
    response.json(await reopenFixture(context, getFixtureCaller(request)));
  });

  router.get('/me/fixtures', async (request, response) => {
    response.json({items: await listOpenFixtures(context, getProfileId(request))});
  });

  router.get('/me/divisions', async (request, response) => {
    response.json({items: await listOwnDivisions(context, getProfileId(request))});
  });

  return router;
}

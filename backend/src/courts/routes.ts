import {courtPatchSchema, createCourtSchema, slotQuerySchema} from '@tramline/domain';
import {Router} from 'express';
import {getProfileId} from '../auth/authenticate';
import type {Context} from '../context';
import {parseGroupCaller} from '../groups/parseGroupCaller';
import {parseId} from '../http/parseId';
import {createCourt, editCourt, listCourts, listSlots} from './service';

export function createCourtRouter(context: Context): Router {
  const router = Router();

  router.get('/groups/:groupId/courts', async (request, response) => {
    const caller = parseGroupCaller(request);
    response.json(await listCourts(context, caller));
  });

  router.post('/groups/:groupId/courts', async (request, response) => {
    const caller = parseGroupCaller(request);
    const input = createCourtSchema.parse(request.body);
    response.status(201).json(await createCourt(context, caller, input));
  });

  router.patch('/courts/:courtId', async (request, response) => {
    const caller = {courtId: parseId(request.params.courtId), profileId: getProfileId(request)};
    response.json(await editCourt(context, caller, courtPatchSchema.parse(request.body)));
  });

  router.get('/courts/:courtId/slots', async (request, response) => {
    const caller = {courtId: parseId(request.params.courtId), profileId: getProfileId(request)};
    const {date} = slotQuerySchema.parse(request.query);
    response.json({items: await listSlots(context, caller, date)});
  });

  return router;
}

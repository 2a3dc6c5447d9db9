import {blockPeriodSchema, createBlockSchema, createReservationSchema} from '@tramline/domain';
import {Router} from 'express';
import {getProfileId} from '../auth/authenticate';
import type {Context} from '../context';
import {parseId} from '../http/parseId';
import {createBlock, listBlockConflicts} from './blockService';
import {createBooking} from './bookingService';
import {cancelReservation} from './cancellationService';
import {getReservation, listCourtReservations, listOwnBookings} from './readService';

export function createReservationRouter(context: Context): Router {
  const router = Router();

  router.post('/reservations', async (request, response) => {
    const input = createReservationSchema.parse(request.body);
    const {reservation, isNew} = await createBooking(context, getProfileId(request), input);
    response.status(isNew ? 201 : 200).json(reservation);
  });

  router.get('/reservations/:reservationId', async (request, response) => {
    const reservationId = parseId(request.params.reservationId);
    response.json(await getReservation(context, {reservationId, profileId: getProfileId(request)}));
  });

  router.post('/reservations/:reservationId/cancel', async (request, response) => {
    const reservationId = parseId(request.params.reservationId);
    const caller = {reservationId, profileId: getProfileId(request)};
    response.json(await cancelReservation(context, caller));
  });

  router.get('/me/reservations', async (request, response) => {
    response.json({items: await listOwnBookings(context, getProfileId(request))});
  });

  router.get('/courts/:courtId/reservations', async (request, response) => {
    const caller = {courtId: parseId(request.params.courtId), profileId: getProfileId(request)};
    response.json({items: await listCourtReservations(context, caller)});
  });

  router.get('/courts/:courtId/block-conflicts', async (request, response) => {
    const caller = {courtId: parseId(request.params.courtId), profileId: getProfileId(request)};
    const block = blockPeriodSchema.parse(request.query);
    response.json({items: await listBlockConflicts(context, caller, block)});
  });

  router.post('/courts/:courtId/blocks', async (request, response) => {
    const caller = {courtId: parseId(request.params.courtId), profileId: getProfileId(request)};
    const input = createBlockSchema.parse(request.body);
    const {reservation, isNew} = await createBlock(context, caller, input);
    response.status(isNew ? 201 : 200).json(reservation);
  });

  return router;
}

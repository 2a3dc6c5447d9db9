import {randomUUID} from 'node:crypto';
import {
  MAX_COURT_COUNT,
  validateOpeningHours,
  type Court,
  type CourtList,
  type CourtPatch,
  type CreateCourtRequest,
  type Slot,
} from '@tramline/domain';
import type {Context} from '../context';
import {requireMembership, requirePermission} from '../groups/accessService';
import type {MembershipKey} from '../groups/queries';
import {assertNoViolations, createViolationError, HttpError} from '../http/errors';
import {cancelFutureCourtBookings} from '../reservations/cancellationService';
import {findSlotReservations} from '../reservations/queries';
import {
  lockAgenda,
  lockCourt,
  requireCourt,
  requireCourtManager,
  type CourtCaller,
} from './accessService';
import {buildDaySlots} from './daySlots';
import {computeDayPeriod, formatInstant} from './groupTime';
import {findCourtsByGroup, insertCourt, updateCourt} from './queries';

export async function listCourts(
  {database, clock}: Context,
  caller: MembershipKey,
): Promise<CourtList> {
  const {timeZone} = await requireMembership(database, caller);
  return {
    items: await findCourtsByGroup(database, caller.groupId),
    groupNow: formatInstant(clock.getNow(), timeZone),
  };
}

export function createCourt(
  {database}: Context,
  caller: MembershipKey,
  {id = randomUUID(), ...input}: CreateCourtRequest,
): Promise<Court> {
  return database.runTransaction(async transaction => {
    await lockAgenda(transaction, caller.groupId);
    await requirePermission(transaction, caller, 'manage_courts');
    assertNoViolations(validateOpeningHours(input));
    const courts = await findCourtsByGroup(transaction, caller.groupId);
    const storedCourt = courts.find(court => court.id === id);
    if (storedCourt) {
      return storedCourt;
    }
    if (courts.length >= MAX_COURT_COUNT) {
      const message = `group ${caller.groupId} already has ${MAX_COURT_COUNT} courts`;
      throw new HttpError(422, 'court_limit_reached', message);
    }
    const court = await insertCourt(transaction, caller.groupId, {...input, id});
    if (!court) {
      const message = `id ${id} belongs to another group`;
      throw createViolationError([{code: 'invalid_input', field: 'id', message}]);
    }
    return court;
  });
}

export function editCourt(
  {database, clock}: Context,
  {courtId, profileId}: CourtCaller,
  patch: CourtPatch,
): Promise<Court> {
  return database.runTransaction(async transaction => {
    const court = {...(await lockCourt(transaction, courtId)), ...patch};
    await requireCourtManager(transaction, court, profileId);
    assertNoViolations(validateOpeningHours(court));
    await updateCourt(transaction, court);
    if (!court.active) {
      const source = {groupId: court.groupId, actorId: profileId, now: clock.getNow()};
      await cancelFutureCourtBookings(transaction, courtId, source);
    }
    return court;
  });
}

export async function listSlots(
  {database}: Context,
  {courtId, profileId}: CourtCaller,
  date: string,
): Promise<Slot[]> {
  const court = await requireCourt(database, courtId);
  const group = await requireMembership(database, {groupId: court.groupId, profileId});
  const rows = await findSlotReservations(
    database,
    courtId,
    computeDayPeriod(date, group.timeZone),
  );
  return buildDaySlots({court, group, date, rows});
}

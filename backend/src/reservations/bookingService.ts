import {
  listLinkedPlayerIds,
  parsePeriod,
  validateBooking,
  type CreateReservationRequest,
  type Period,
  type Reservation,
} from '@tramline/domain';
import type {Context} from '../context';
import {lockCourt} from '../courts/accessService';
import {computeBookingCalendar} from '../courts/groupTime';
import type {Queryable} from '../database/database';
import {requireMembership} from '../groups/accessService';
import {findFellowMemberIds} from '../groups/membershipQueries';
import type {MembershipKey} from '../groups/queries';
import {assertNoViolations, createViolationError, HttpError} from '../http/errors';
import {insertNotifications} from '../notifications/queries';
import {findOpenFixtures} from '../seasons/playerQueries';
import {buildReservationNotifications, formatReservation} from './formatting';
import {countActiveBookings, findSlotReservations} from './queries';
import {findRepeatedReservation, storeReservation} from './storageService';

/** The exclusion constraint guarantees this. Checking first reports an overlap before any rule. */
async function assertNoOverlap(
  transaction: Queryable,
  courtId: string,
  period: Period,
): Promise<void> {
  const [conflict] = await findSlotReservations(transaction, courtId, period);
  if (conflict) {
    const message = `startsAt and endsAt overlap reservation ${conflict.id}`;
    throw new HttpError(409, 'reservation_overlap', message);
  }
}

async function assertPlayersAreMembers(
  transaction: Queryable,
  booker: MembershipKey,
  playerIds: string[],
): Promise<void> {
  const memberIds = await findFellowMemberIds(transaction, booker, playerIds);
  const ineligibleId = playerIds.find(playerId => !memberIds.includes(playerId));
  if (ineligibleId) {
    const message = `playerIds has ${ineligibleId}, which is not an active member of group ${booker.groupId}`;
    throw createViolationError([
      {code: 'reservation_player_not_member', field: 'playerIds', message},
    ]);
  }
}

async function assertOpenFixture(
  transaction: Queryable,
  {groupId, profileId}: MembershipKey,
  fixtureId: string,
): Promise<void> {
  const fixtures = await findOpenFixtures(transaction, profileId);
  if (!fixtures.some(fixture => fixture.id === fixtureId && fixture.groupId === groupId)) {
    const message = `fixtureId ${fixtureId} is not an open fixture of the caller in group ${groupId}`;
    throw createViolationError([
      {code: 'reservation_fixture_not_open', field: 'fixtureId', message},
    ]);
  }
}

export function createBooking(
  {database, clock}: Context,
  profileId: string,
  request: CreateReservationRequest,
): Promise<{reservation: Reservation; isNew: boolean}> {
  const {id, courtId, fixtureId = null} = request;
  const period = parsePeriod(request);
  const playerIds = listLinkedPlayerIds(request, profileId);

  return database.runTransaction(async transaction => {
    const court = await lockCourt(transaction, courtId);
    const booker = {groupId: court.groupId, profileId};
    const group = await requireMembership(transaction, booker);
    const now = clock.getNow();
    const storedRow = await findRepeatedReservation(transaction, {reservationId: id, profileId});
    if (storedRow) {
      return {reservation: formatReservation(storedRow, now), isNew: false};
    }

    await assertNoOverlap(transaction, courtId, period);
    const activeBookingCount = await countActiveBookings(transaction, booker, now);
    const attempt = {period, court, rules: group, activeBookingCount, now};
    assertNoViolations(validateBooking(attempt, computeBookingCalendar(attempt, group.timeZone)));
    await assertPlayersAreMembers(transaction, booker, playerIds);
    if (fixtureId) {
      await assertOpenFixture(transaction, booker, fixtureId);
    }

    const record = {...period, id, courtId, bookerId: profileId, playerIds, fixtureId};
    const row = await storeReservation(transaction, {...record, blockReason: null});
    await insertNotifications(
      transaction,
      {actorId: profileId, groupId: group.id, now},
      buildReservationNotifications('reservation_player_added', row),
    );
    return {reservation: formatReservation(row, now), isNew: true};
  });
}

import {randomUUID} from 'node:crypto';
import {
  arePeriodsOverlapping,
  createCourtSchema,
  createReservationSchema,
  listLinkedPlayerIds,
  parsePeriod,
  slotQuerySchema,
  validateBooking,
  validateCancellation,
  validateOpeningHours,
  type BookingRules,
  type Court,
  type Period,
  type RegisteredPlayer,
  type Reservation,
} from '@tramline/domain';
import {buildDaySlots} from '../../backend/src/courts/daySlots';
import {
  computeBookingCalendar,
  computeDayPeriod,
  formatPeriod,
} from '../../backend/src/courts/groupTime';
import {assertNoViolations, createNotFoundError, HttpError} from '../../backend/src/http/errors';
import type {SlotReservationRow} from '../../backend/src/reservations/queries';
import {assertAllowed, isActiveMember, requireGroup} from './groupRoutes';
import type {Routes, ServerState, StoredGroup} from './types';

type StoredReservation = SlotReservationRow & Pick<Reservation, 'courtId' | 'groupId' | 'status'>;

const DEFAULT_RULES: BookingRules = {
  maxBookingMinutes: 90,
  maxActiveBookings: 2,
  cancelCutoffHours: 2,
  maxAdvanceDays: null,
};

function requirePlayer(
  state: ServerState,
  group: StoredGroup,
  profileId: string,
): RegisteredPlayer {
  if (!isActiveMember(group, profileId)) {
    throw new HttpError(422, 'reservation_player_not_member', `${profileId} is not a member`);
  }
  const {displayName, photoKey, level} = state.accounts.get(profileId)!.profile;
  return {profileId, displayName: displayName ?? 'Player', photoKey, level};
}

/** Booking and cancelling under the default rules. It has no blocks, and accepts any `fixtureId`. */
export function createReservationRoutes(state: ServerState): Routes {
  const courts = new Map<string, Court>();
  const reservations = new Map<string, StoredReservation>();

  function requireCourtAccess(
    courtId: string,
    profileId: string,
  ): {court: Court; group: StoredGroup & BookingRules} {
    const court = courts.get(courtId);
    if (!court) {
      throw createNotFoundError('court', courtId);
    }
    const group = requireGroup(state, court.groupId);
    assertAllowed(isActiveMember(group, profileId), 'a member');
    return {court, group: {...DEFAULT_RULES, ...group}};
  }

  function listActiveRows(): StoredReservation[] {
    return [...reservations.values()].filter(row => row.status === 'active');
  }

  function listOverlappingRows(courtId: string, period: Period): StoredReservation[] {
    return listActiveRows().filter(
      row => row.courtId === courtId && arePeriodsOverlapping(row, period),
    );
  }

  return {
    'POST /groups/:id/courts': ({profileId, ids: [groupId], body}) => {
      const court = {...createCourtSchema.parse(body), id: randomUUID(), groupId, active: true};
      assertAllowed(requireGroup(state, groupId).adminId === profileId, 'an admin');
      assertNoViolations(validateOpeningHours(court));
      courts.set(court.id, court);
      return {status: 201, body: court};
    },

    'GET /courts/:id/slots': ({profileId, ids: [courtId], query}) => {
      const {date} = slotQuerySchema.parse(query);
      const {court, group} = requireCourtAccess(courtId, profileId);
      const rows = listOverlappingRows(courtId, computeDayPeriod(date, group.timeZone));
      return {status: 200, body: {items: buildDaySlots({court, group, date, rows})}};
    },

    'POST /reservations': ({profileId, body}) => {
      const request = createReservationSchema.parse(body);
      const {court, group} = requireCourtAccess(request.courtId, profileId);
      const storedRow = reservations.get(request.id);
      if (storedRow?.bookedBy.profileId === profileId) {
        return {status: 200, body: {...storedRow, ...formatPeriod(storedRow, group)}};
      }
      if (storedRow) {
        throw new HttpError(409, 'reservation_id_taken', `id ${request.id} is already in use`);
      }
      const period = parsePeriod(request);
      if (listOverlappingRows(court.id, period).length > 0) {
        throw new HttpError(
          409,
          'reservation_overlap',
          'startsAt and endsAt overlap a reservation',
        );
      }

      const now = new Date();
      const activeBookingCount = listActiveRows().filter(
        row => row.groupId === group.id && row.bookedBy.profileId === profileId && row.endsAt > now,
      ).length;
      const attempt = {period, court, rules: group, activeBookingCount, now};
      assertNoViolations(validateBooking(attempt, computeBookingCalendar(attempt, group.timeZone)));
      const row: StoredReservation = {
        ...period,
        id: request.id,
        courtId: court.id,
        groupId: group.id,
        status: 'active',
        bookedBy: requirePlayer(state, group, profileId),
        players: listLinkedPlayerIds(request, profileId).map(id => requirePlayer(state, group, id)),
        fixtureId: request.fixtureId ?? null,
        blockReason: null,
      };
      reservations.set(row.id, row);
      return {status: 201, body: {...row, ...formatPeriod(row, group)}};
    },

    'POST /reservations/:id/cancel': ({profileId, ids: [reservationId]}) => {
      const row = reservations.get(reservationId);
      if (!row) {
        throw createNotFoundError('reservation', reservationId);
      }
      const {group} = requireCourtAccess(row.courtId, profileId);
      const isCourtManager = group.adminId === profileId;
      assertAllowed(isCourtManager || row.bookedBy.profileId === profileId, 'the booker');
      const instants = formatPeriod(row, group);
      if (row.status === 'active') {
        assertNoViolations(validateCancellation(instants, {isCourtManager, now: new Date()}));
        row.status = 'cancelled';
      }
      return {status: 200, body: {...row, ...instants}};
    },
  };
}

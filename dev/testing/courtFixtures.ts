import moment from 'moment-timezone';
import {requireSuccess} from './apiClient';
import {createTestGroup} from './groupFixtures';
import {createTestUser, type TestUser} from './testUser';

/** Returns the UTC date `dayCount` days from now, for tests that run on the system clock. */
export function getFutureDate(dayCount: number) {
  return moment.utc().add(dayCount, 'days').format('YYYY-MM-DD');
}

/** Returns a zone in which it is now 12:00–12:59, so that a test never meets the group's midnight. */
export function getMiddayTimeZone() {
  const hoursBehindUtc = moment.utc().hour() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** The returned court also has its group's `timeZone`, for `buildReservationRequest`. */
export async function createTestCourt(admin: TestUser, group, overrides = {}) {
  const input = {name: 'Court 1', surface: 'clay', ...overrides};
  const court = await requireSuccess(admin.post(`/groups/${group.id}/courts`, input));
  return {...court, timeZone: group.timeZone};
}

/** A group with its admin Ana Ribeiro, its member Tom Berg and one court. */
export async function createGroupWithCourt(
  server = {createUser: createTestUser},
  {timeZone = 'UTC', ...courtOverrides} = {},
) {
  const admin = await server.createUser();
  const member = await server.createUser({displayName: 'Tom Berg'});
  const group = await createTestGroup(admin, [member], {timeZone});
  return {admin, member, group, court: await createTestCourt(admin, group, courtOverrides)};
}

/** Like `createGroupWithCourt` on the shared backend, in a zone where it is now midday. */
export async function createMiddayGroup() {
  const timeZone = getMiddayTimeZone();
  const today = moment.tz(timeZone).format('YYYY-MM-DD');
  return {...(await createGroupWithCourt(undefined, {timeZone})), today};
}

/** `period` is in the group's time zone, such as `2026-06-16 18:00-19:00`. */
export function buildReservationRequest(court, period: string, overrides = {}) {
  const [date, times] = period.split(' ');
  const [startsAt, endsAt] = times
    .split('-')
    .map(time => moment.tz(`${date}T${time}`, court.timeZone).format());
  return {id: crypto.randomUUID(), courtId: court.id, startsAt, endsAt, ...overrides};
}

export function postReservation(booker: TestUser, court, period: string, overrides = {}) {
  return booker.post('/reservations', buildReservationRequest(court, period, overrides));
}

export function createTestReservation(booker: TestUser, court, period: string, overrides = {}) {
  return requireSuccess(postReservation(booker, court, period, overrides));
}

/** `start` and `end` are in the group's time zone, such as `2026-06-16 18:00`. */
export function postBlock(manager: TestUser, court, start: string, end: string, overrides = {}) {
  const [startsOn, startTime] = start.split(' ');
  const [endsOn, endTime] = end.split(' ');
  const block = {id: crypto.randomUUID(), reason: 'Rain', startsOn, startTime, endsOn, endTime};
  return manager.post(`/courts/${court.id}/blocks`, {...block, ...overrides});
}

export async function listSlots(user: TestUser, court, date: string) {
  return (await requireSuccess(user.get(`/courts/${court.id}/slots?date=${date}`))).items;
}

/** Returns the start, as `HH:mm`, of each slot that has a reservation. */
export async function listReservedTimes(user: TestUser, court, date: string) {
  const slots = await listSlots(user, court, date);
  return slots.filter(slot => slot.reservation).map(slot => slot.startsAt.slice(11, 16));
}

export function getReservation(user: TestUser, {id}) {
  return requireSuccess(user.get(`/reservations/${id}`));
}

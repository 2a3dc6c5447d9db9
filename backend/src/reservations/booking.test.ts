import {shiftDate} from '@tramline/domain';
import {
  createGroupWithCourt,
  createTestCourt,
  createTestReservation,
  postReservation,
} from '../../../dev/testing/courtFixtures';
import {createTestGroup} from '../../../dev/testing/groupFixtures';
import {listEvents} from '../../../dev/testing/notificationFixtures';
import {createActiveSeason} from '../../../dev/testing/seasonFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {insertReservation} from './writeQueries';

const PERIOD = '2026-06-16 18:00-19:00';
const server = setUpTestServer();

async function listSortedStatuses(requests) {
  return (await Promise.all(requests)).map(response => response.status).sort();
}

describe('parallel bookings', () => {
  it('gives a slot to one of 8 clients in each of 100 rounds', async () => {
    const users = await Promise.all(Array.from({length: 8}, () => server.createUser()));
    const [admin, ...members] = users;
    const group = await createTestGroup(admin, members);
    const court = await createTestCourt(admin, group);
    await admin.patch(`/groups/${group.id}`, {maxActiveBookings: 100});

    for (let round = 0; round < 100; round++) {
      const period = `${shiftDate('2026-06-16', round)} 18:00-19:00`;
      const requests = users.map(user => postReservation(user, court, period));

      expect(await listSortedStatuses(requests)).toEqual([201, 409, 409, 409, 409, 409, 409, 409]);
    }
  });

  it('holds a quota of 2 against five bookings on different courts', async () => {
    const {admin, member, group} = await createGroupWithCourt(server);
    const courts = await Promise.all(Array.from({length: 5}, () => createTestCourt(admin, group)));

    const requests = courts.map(court => postReservation(member, court, PERIOD));

    expect(await listSortedStatuses(requests)).toEqual([201, 201, 422, 422, 422]);
  });

  it('stores one booking for three posts of one id', async () => {
    const {member, court} = await createGroupWithCourt(server);
    const id = crypto.randomUUID();

    const requests = Array.from({length: 3}, () => postReservation(member, court, PERIOD, {id}));

    expect(await listSortedStatuses(requests)).toEqual([200, 200, 201]);
  });
});

it('refuses an overlap in the database itself', async () => {
  const {member, court} = await createGroupWithCourt(server);
  await createTestReservation(member, court, PERIOD);

  const insertion = insertReservation(server.database, {
    id: crypto.randomUUID(),
    courtId: court.id,
    startsAt: new Date('2026-06-16T18:30Z'),
    endsAt: new Date('2026-06-16T19:30Z'),
    bookerId: member.id,
    playerIds: [],
  });

  await expect(insertion).rejects.toMatchObject({constraint: 'reservations_no_overlap'});
});

it.each([
  {endsAt: '2026-06-16T18:00:00Z'},
  {startsAt: '2026-06-16T18:00:00'},
  {startsAt: '0000-01-01T00:00:00+23:59'},
  {endsAt: '9999-12-31T23:59:59-23:59'},
  {startsAt: 1e308},
  {playerIds: ['Eva']},
])('returns 422 for %j', async overrides => {
  const {member, court} = await createGroupWithCourt(server);

  expect((await postReservation(member, court, PERIOD, overrides)).status).toBe(422);
});

it.each([
  ['2026-06-17 21:00-22:00', 201],
  ['2026-06-18 07:00-08:00', 422],
])(
  "counts a one-day window from the group's date, and answers %s with %i",
  async (period, expectedStatus) => {
    // At the start time of the tests it is already 16 June in Auckland.
    const {admin, group, court} = await createGroupWithCourt(server, {
      timeZone: 'Pacific/Auckland',
    });
    await admin.patch(`/groups/${group.id}`, {maxAdvanceDays: 1});

    expect((await postReservation(admin, court, period)).status).toBe(expectedStatus);
  },
);

describe('the quota', () => {
  async function fillQuota() {
    const {member, court} = await createGroupWithCourt(server);
    const firstBooking = await createTestReservation(member, court, '2026-06-15 15:00-16:00');
    await createTestReservation(member, court, '2026-06-17 15:00-16:00');
    return {member, court, firstBooking};
  }

  it.each([
    ['counts a booking in progress', '2026-06-15T15:59:00Z', 422],
    ['does not count a booking that has ended', '2026-06-15T16:00:00Z', 201],
  ])('%s', async (_title, now, expectedStatus) => {
    const {member, court} = await fillQuota();

    server.clock.setNow(now);

    expect((await postReservation(member, court, PERIOD)).status).toBe(expectedStatus);
  });

  it('does not count a cancelled booking', async () => {
    const {member, court, firstBooking} = await fillQuota();

    await member.post(`/reservations/${firstBooking.id}/cancel`);

    expect((await postReservation(member, court, PERIOD)).status).toBe(201);
  });

  it('does not count the bookings of another group', async () => {
    const {member} = await fillQuota();

    const otherCourt = await createTestCourt(member, await createTestGroup(member));

    expect((await postReservation(member, otherCourt, PERIOD)).status).toBe(201);
  });
});

it.each([
  ['tom', 201],
  ['paulo', 422],
])(
  "answers %s's booking for the fixture of tom and marta with %i",
  async (name, expectedStatus) => {
    const club = await createActiveSeason(server);
    const court = await createTestCourt(club.ana, club.group);
    const fixtureId = club.findFixtureId(club.tom, club.marta);

    expect((await postReservation(club[name], court, PERIOD, {fixtureId})).status).toBe(
      expectedStatus,
    );
  },
);

it('notifies a linked player', async () => {
  const {admin, member, court} = await createGroupWithCourt(server, {timeZone: 'Europe/Berlin'});

  const {id} = await createTestReservation(admin, court, PERIOD, {playerIds: [member.id]});

  expect(await listEvents(member, 'reservation')).toEqual([
    {
      type: 'reservation_player_added',
      reservationId: id,
      courtName: 'Court 1',
      startsAt: '2026-06-16T18:00:00+02:00',
    },
  ]);
});

describe('reading', () => {
  it('lists the bookings that the caller holds or is linked to, soonest first', async () => {
    const {admin, member, court} = await createGroupWithCourt(server);
    const ownBooking = await createTestReservation(member, court, '2026-06-17 18:00-19:00');
    const linkedBooking = await createTestReservation(admin, court, PERIOD, {
      playerIds: [member.id],
    });
    await createTestReservation(admin, court, '2026-06-18 18:00-19:00');

    const {body} = await member.get('/me/reservations');

    expect(body.items).toEqual([linkedBooking, ownBooking]);
  });

  it('returns 403 to a non-member', async () => {
    const {member, court} = await createGroupWithCourt(server);
    const {id} = await createTestReservation(member, court, PERIOD);
    const nonMember = await server.createUser();

    expect((await nonMember.get(`/reservations/${id}`)).status).toBe(403);
  });
});

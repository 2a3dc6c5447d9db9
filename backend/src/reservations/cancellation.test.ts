import {
  createGroupWithCourt,
  createTestReservation,
  getReservation,
  listReservedTimes,
  postReservation,
} from '../../../dev/testing/courtFixtures';
import {joinTestGroup} from '../../../dev/testing/groupFixtures';
import {listEvents} from '../../../dev/testing/notificationFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const PERIOD = '2026-06-16 18:00-19:00';
const server = setUpTestServer();

/** The member books, and links the admin. */
async function createMemberBooking() {
  const club = await createGroupWithCourt(server);
  const playerIds = [club.admin.id];
  const booking = await createTestReservation(club.member, club.court, PERIOD, {playerIds});
  return {
    ...club,
    booking,
    cancelPath: `/reservations/${booking.id}/cancel`,
    memberPath: `/groups/${club.group.id}/members/${club.member.id}`,
  };
}

describe('POST /reservations/:id/cancel', () => {
  it.each([
    ['member', '2026-06-16T16:00:00.000Z', 200],
    ['member', '2026-06-16T16:00:00.001Z', 422],
    ['admin', '2026-06-16T18:30:00.000Z', 200],
  ])('answers the %s at %s with %i', async (role, now, expectedStatus) => {
    const {cancelPath, ...users} = await createMemberBooking();

    server.clock.setNow(now);

    expect((await users[role].post(cancelPath)).status).toBe(expectedStatus);
  });

  it('exempts a member with manage_courts from the cutoff', async () => {
    const {admin, member, cancelPath, memberPath} = await createMemberBooking();
    await admin.patch(memberPath, {permissions: ['manage_courts']});

    server.clock.setNow('2026-06-16T17:59:00Z');

    expect((await member.post(cancelPath)).status).toBe(200);
  });

  it('returns 200 for a repeat after the cutoff', async () => {
    const {member, cancelPath} = await createMemberBooking();
    await member.post(cancelPath);

    server.clock.setNow('2026-06-16T17:00:00Z');

    expect((await member.post(cancelPath)).status).toBe(200);
  });

  it('lets another member book the same slots', async () => {
    const {admin, member, court, cancelPath} = await createMemberBooking();

    await member.post(cancelPath);

    expect((await postReservation(admin, court, PERIOD)).status).toBe(201);
  });

  it.each([
    ['admin', 'member', 1],
    ['member', 'admin', 1],
    ['member', 'member', 0],
  ])(
    'when the %s cancels, sends the %s %i notifications',
    async (actor, recipient, expectedCount) => {
      const {cancelPath, ...users} = await createMemberBooking();

      await users[actor].post(cancelPath);

      expect(await listEvents(users[recipient], 'reservation_cancelled')).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('the end of a membership', () => {
  it("cancels the member's future bookings", async () => {
    const {admin, member, booking, memberPath} = await createMemberBooking();

    await admin.delete(memberPath);

    expect(await getReservation(member, booking)).toMatchObject({
      status: 'cancelled',
      cancellationCause: 'membership_ended',
    });
  });

  it("keeps a finished booking, with the member's name only", async () => {
    const {admin, booking, memberPath} = await createMemberBooking();
    server.clock.advance(2, 'days');

    await admin.delete(memberPath);

    expect(await getReservation(admin, booking)).toMatchObject({
      status: 'active',
      bookedBy: {displayName: 'Tom Berg', level: null},
    });
  });

  it("unlinks the member from others' future bookings", async () => {
    const {admin, member, group, court} = await createGroupWithCourt(server);
    const booking = await createTestReservation(admin, court, PERIOD, {playerIds: [member.id]});

    await member.delete(`/groups/${group.id}/members/${member.id}`);

    expect((await getReservation(admin, booking)).players).toEqual([]);
  });

  it('leaves no booking that raced with it, in each of 20 rounds', async () => {
    const {admin, member, group, court} = await createGroupWithCourt(server);

    for (let round = 0; round < 20; round++) {
      await Promise.all([
        admin.delete(`/groups/${group.id}/members/${member.id}`),
        postReservation(member, court, PERIOD),
        postReservation(member, court, '2026-06-16 19:00-20:00'),
      ]);

      expect(await listReservedTimes(admin, court, '2026-06-16')).toEqual([]);
      await joinTestGroup(group.id, admin, member);
    }
  });
});

import {
  buildReservationRequest,
  createGroupWithCourt,
  createTestReservation,
  getFutureDate,
  listReservedTimes,
  listSlots,
  postReservation,
} from '../testing/courtFixtures';
import {describeContract} from '../testing/describeContract';

const DATE = getFutureDate(3);

describeContract(server => {
  describe('POST /reservations', () => {
    it("returns 201 with the group's UTC offset", async () => {
      const {member, court} = await createGroupWithCourt(server, {timeZone: 'Asia/Tokyo'});

      const response = await postReservation(member, court, `${DATE} 18:00-19:00`);

      expect(response).toMatchObject({
        status: 201,
        body: {startsAt: `${DATE}T18:00:00+09:00`, cancellableUntil: `${DATE}T16:00:00+09:00`},
      });
    });

    it("returns 200 for the booker's repeat", async () => {
      const {member, court} = await createGroupWithCourt(server);
      const request = buildReservationRequest(court, `${DATE} 18:00-19:00`);
      await member.post('/reservations', request);

      expect((await member.post('/reservations', request)).status).toBe(200);
    });

    it("returns 409 for another booker's id", async () => {
      const {admin, member, court} = await createGroupWithCourt(server);
      const {id} = await createTestReservation(admin, court, `${DATE} 18:00-19:00`);

      const response = await postReservation(member, court, `${DATE} 09:00-10:00`, {id});

      expect(response).toMatchObject({status: 409, body: {error: {code: 'reservation_id_taken'}}});
    });

    it.each([
      ['18:30-19:30', 409],
      ['17:30-18:30', 409],
      ['17:00-21:00', 409],
      ['17:00-18:00', 201],
      ['19:00-20:00', 201],
    ])('answers %s beside 18:00-19:00 with %i', async (times, expectedStatus) => {
      const {admin, member, court} = await createGroupWithCourt(server);
      await createTestReservation(admin, court, `${DATE} 18:00-19:00`);

      const response = await postReservation(member, court, `${DATE} ${times}`);

      expect(response.status).toBe(expectedStatus);
    });

    it('returns 403 to a non-member, also for a slot that is taken', async () => {
      const {admin, court} = await createGroupWithCourt(server);
      await createTestReservation(admin, court, `${DATE} 18:00-19:00`);

      const response = await postReservation(
        await server.createUser(),
        court,
        `${DATE} 18:00-19:00`,
      );

      expect(response.status).toBe(403);
    });

    it.each([
      ['reservation_in_past', `${getFutureDate(-1)} 18:00-19:00`],
      ['reservation_too_far_ahead', `${getFutureDate(368)} 18:00-19:00`],
      ['reservation_outside_hours', `${DATE} 21:30-22:30`],
      ['reservation_misaligned', `${DATE} 18:15-19:15`],
      ['reservation_too_long', `${DATE} 18:00-20:00`],
    ])('returns 422 %s', async (code, period) => {
      const {member, court} = await createGroupWithCourt(server);

      const response = await postReservation(member, court, period);

      expect(response).toMatchObject({status: 422, body: {error: {code}}});
    });

    it('refuses a third booking', async () => {
      const {member, court} = await createGroupWithCourt(server);
      await createTestReservation(member, court, `${DATE} 08:00-09:00`);
      await createTestReservation(member, court, `${DATE} 09:00-10:00`);

      const {body} = await postReservation(member, court, `${DATE} 10:00-11:00`);

      expect(body.error.code).toBe('reservation_quota_reached');
    });

    it('refuses a linked player who is not a member', async () => {
      const {member, court} = await createGroupWithCourt(server);
      const playerIds = [crypto.randomUUID()];

      const {body} = await postReservation(member, court, `${DATE} 18:00-19:00`, {playerIds});

      expect(body.error.code).toBe('reservation_player_not_member');
    });
  });

  describe('GET /courts/:id/slots', () => {
    it('names the booker of a booked slot', async () => {
      const {admin, member, court} = await createGroupWithCourt(server, {closingTime: '08:00'});
      const {id} = await createTestReservation(member, court, `${DATE} 07:30-08:00`);

      expect(await listSlots(admin, court, DATE)).toMatchObject([
        {startsAt: `${DATE}T07:00:00+00:00`, endsAt: `${DATE}T07:30:00+00:00`, reservation: null},
        {reservation: {id, bookedBy: {profileId: member.id, displayName: 'Tom Berg'}}},
      ]);
    });
  });

  describe('POST /reservations/:id/cancel', () => {
    it.each(['member', 'admin'])("frees a member's slots when the %s cancels", async role => {
      const {court, ...users} = await createGroupWithCourt(server);
      const {id} = await createTestReservation(users.member, court, `${DATE} 18:00-19:00`);

      await users[role].post(`/reservations/${id}/cancel`);

      expect(await listReservedTimes(users.member, court, DATE)).toEqual([]);
    });

    it('returns 403 to a linked player', async () => {
      const {admin, member, court} = await createGroupWithCourt(server);
      const playerIds = [member.id];
      const {id} = await createTestReservation(admin, court, `${DATE} 18:00-19:00`, {playerIds});

      expect((await member.post(`/reservations/${id}/cancel`)).status).toBe(403);
    });
  });
});

import {
  createGroupWithCourt,
  createTestCourt,
  createTestReservation,
  getReservation,
  listReservedTimes,
  listSlots,
  postReservation,
} from '../../../dev/testing/courtFixtures';
import {listEvents} from '../../../dev/testing/notificationFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const server = setUpTestServer();

describe('court administration', () => {
  it('opens a new court 07:00–22:00 with 30-minute slots', async () => {
    const {court} = await createGroupWithCourt(server);

    expect(court).toMatchObject({openingTime: '07:00', closingTime: '22:00', slotMinutes: 30});
  });

  it('changes only the patched fields', async () => {
    const {admin, court} = await createGroupWithCourt(server, {closingTime: '24:00'});

    const {body} = await admin.patch(`/courts/${court.id}`, {name: 'Centre'});

    expect(body).toMatchObject({name: 'Centre', closingTime: '24:00', active: true});
  });

  it.each([
    [[], 403],
    [['manage_courts'], 200],
  ])(
    'answers an edit by a member with permissions %j with %i',
    async (permissions, expectedStatus) => {
      const {admin, member, group, court} = await createGroupWithCourt(server);
      await admin.patch(`/groups/${group.id}/members/${member.id}`, {permissions});

      const response = await member.patch(`/courts/${court.id}`, {active: false});

      expect(response.status).toBe(expectedStatus);
    },
  );

  it.each([
    [{closingTime: '07:15'}, 'court_hours_invalid'],
    [{openingTime: '23:00'}, 'court_hours_invalid'],
    [{closingTime: '24:30'}, 'invalid_input'],
    [{slotMinutes: 45}, 'invalid_input'],
    [{name: 'Court\u0000'}, 'invalid_input'],
  ])('refuses the patch %j with %s', async (patch, code) => {
    const {admin, court} = await createGroupWithCourt(server);

    const response = await admin.patch(`/courts/${court.id}`, patch);

    expect(response).toMatchObject({status: 422, body: {error: {code}}});
  });

  it('refuses a 51st court', async () => {
    const {admin, group} = await createGroupWithCourt(server);
    await Promise.all(Array.from({length: 49}, () => createTestCourt(admin, group)));

    const {body} = await admin.post(`/groups/${group.id}/courts`, {name: 'Extra', surface: 'clay'});

    expect(body.error.code).toBe('court_limit_reached');
  });
});

describe('deactivation', () => {
  it.each([
    ['2026-06-15 12:00-13:00', 'active'],
    ['2026-06-15 12:30-13:00', 'cancelled'],
  ])('at 12:10 leaves the booking of %s %s', async (period, expectedStatus) => {
    const {admin, member, court} = await createGroupWithCourt(server);
    const booking = await createTestReservation(member, court, period);
    server.clock.advance(10, 'minutes');

    await admin.patch(`/courts/${court.id}`, {active: false});

    expect((await getReservation(member, booking)).status).toBe(expectedStatus);
  });

  it('notifies the booker', async () => {
    const {admin, member, court} = await createGroupWithCourt(server);
    const {id} = await createTestReservation(member, court, '2026-06-16 18:00-19:00');

    await admin.patch(`/courts/${court.id}`, {active: false});

    expect(await listEvents(member, 'reservation')).toMatchObject([
      {type: 'reservation_cancelled', reservationId: id},
    ]);
  });

  it('leaves no booking that raced with it', async () => {
    const {admin, member, court} = await createGroupWithCourt(server);

    await Promise.all([
      postReservation(member, court, '2026-06-16 18:00-19:00'),
      admin.patch(`/courts/${court.id}`, {active: false}),
      postReservation(member, court, '2026-06-16 19:00-20:00'),
    ]);

    expect(await listSlots(admin, court, '2026-06-16')).toEqual([]);
  });
});

describe('GET /courts/:id/slots', () => {
  it('returns 403 to a non-member', async () => {
    const {court} = await createGroupWithCourt(server);
    const nonMember = await server.createUser();

    expect((await nonMember.get(`/courts/${court.id}/slots?date=2026-06-16`)).status).toBe(403);
  });

  it.each([
    ['0000-01-01', 422],
    ['2026-02-30', 422],
    ['9999-12-31', 200],
  ])('answers the date %s with %i', async (date, expectedStatus) => {
    const {member, court} = await createGroupWithCourt(server, {closingTime: '24:00'});

    const response = await member.get(`/courts/${court.id}/slots?date=${date}`);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['2026-10-31', '2026-10-31T08:00:00-04:00'],
    ['2026-11-01', '2026-11-01T08:00:00-05:00'],
    ['2027-03-13', '2027-03-13T08:00:00-05:00'],
    ['2027-03-14', '2027-03-14T08:00:00-04:00'],
  ])('opens a New York court on %s at %s', async (date, expectedStart) => {
    const {member, court} = await createGroupWithCourt(server, {
      timeZone: 'America/New_York',
      openingTime: '08:00',
    });

    const [firstSlot] = await listSlots(member, court, date);

    expect(firstSlot.startsAt).toBe(expectedStart);
  });

  it.each([
    ['America/New_York', '2026-11-01', 50],
    ['America/New_York', '2027-03-14', 46],
    ['America/Santiago', '2026-09-06', 46],
  ])('gives an all-day court in %s on %s %i slots', async (timeZone, date, expectedCount) => {
    const {member, court} = await createGroupWithCourt(server, {
      timeZone,
      openingTime: '00:00',
      closingTime: '24:00',
    });

    expect(await listSlots(member, court, date)).toHaveLength(expectedCount);
  });

  it('shows every slot of a booking in progress as booked', async () => {
    const {member, court} = await createGroupWithCourt(server);
    await createTestReservation(member, court, '2026-06-16 10:00-11:30');

    server.clock.setNow('2026-06-16T10:10:00Z');

    expect(await listReservedTimes(member, court, '2026-06-16')).toEqual([
      '10:00',
      '10:30',
      '11:00',
    ]);
  });

  it('keeps a booking that new opening hours exclude', async () => {
    const {admin, member, court} = await createGroupWithCourt(server);
    await createTestReservation(member, court, '2026-06-16 21:00-22:00');

    await admin.patch(`/courts/${court.id}`, {closingTime: '18:00'});

    expect(await listReservedTimes(member, court, '2026-06-16')).toEqual(['21:00']);
  });
});

describe('a court that closes at 24:00', () => {
  async function bookLastHour() {
    const {member, court} = await createGroupWithCourt(server, {
      timeZone: 'America/Sao_Paulo',
      closingTime: '24:00',
    });
    return {
      member,
      court,
      booking: await createTestReservation(member, court, '2026-06-16 23:00-24:00'),
    };
  }

  it.each([
    ['2026-06-16', ['23:00', '23:30']],
    ['2026-06-17', []],
  ])('lists its last hour on %s as %j', async (date, expectedTimes) => {
    const {member, court} = await bookLastHour();

    expect(await listReservedTimes(member, court, date)).toEqual(expectedTimes);
  });

  it('lets the booker cancel its last hour', async () => {
    const {member, booking} = await bookLastHour();

    expect((await member.post(`/reservations/${booking.id}/cancel`)).status).toBe(200);
  });
});

it('adds one court for a repeated post of one id', async () => {
  const {admin, group, court} = await createGroupWithCourt(server);

  await createTestCourt(admin, group, {id: court.id});

  expect((await admin.get(`/groups/${group.id}/courts`)).body.items).toHaveLength(1);
});

import {
  createGroupWithCourt,
  createTestReservation,
  getReservation,
  listReservedTimes,
  postBlock,
  postReservation,
} from '../../../dev/testing/courtFixtures';
import {listEvents} from '../../../dev/testing/notificationFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const FRIDAY_EVENING = '2026-06-19 18:00';
const MONDAY_MORNING = '2026-06-22 10:00';
const server = setUpTestServer();

describe('a block from Friday 18:00 to Monday 10:00', () => {
  async function createBlockedCourt() {
    const club = await createGroupWithCourt(server, {timeZone: 'America/Sao_Paulo'});
    const {body: block} = await postBlock(club.admin, club.court, FRIDAY_EVENING, MONDAY_MORNING);
    return {...club, block};
  }

  it.each([
    ['2026-06-19', {first: '18:00', last: '21:30', count: 8}],
    ['2026-06-20', {first: '07:00', last: '21:30', count: 30}],
    ['2026-06-21', {first: '07:00', last: '21:30', count: 30}],
    ['2026-06-22', {first: '07:00', last: '09:30', count: 6}],
  ])('covers on %s the slots %j', async (date, expectedSlots) => {
    const {member, court} = await createBlockedCourt();

    const times = await listReservedTimes(member, court, date);

    expect({first: times[0], last: times.at(-1), count: times.length}).toEqual(expectedSlots);
  });

  it('refuses a booking under it with 409', async () => {
    const {member, court} = await createBlockedCourt();

    expect((await postReservation(member, court, '2026-06-22 09:30-10:30')).status).toBe(409);
  });

  it('refuses an overlapping block', async () => {
    const {admin, court} = await createBlockedCourt();

    const {body} = await postBlock(admin, court, '2026-06-22 09:00', '2026-06-22 12:00');

    expect(body.error.code).toBe('block_overlap');
  });

  it('returns 200 for a repeat', async () => {
    const {admin, court, block} = await createBlockedCourt();

    const response = await postBlock(admin, court, FRIDAY_EVENING, MONDAY_MORNING, {id: block.id});

    expect(response.status).toBe(200);
  });

  it('uses no quota', async () => {
    const {admin, court} = await createBlockedCourt();
    await createTestReservation(admin, court, '2026-06-16 18:00-19:00');

    expect((await postReservation(admin, court, '2026-06-17 18:00-19:00')).status).toBe(201);
  });
});

describe('a block over a booking', () => {
  async function createBookedCourt() {
    const club = await createGroupWithCourt(server);
    const booking = await createTestReservation(club.member, club.court, '2026-06-19 17:30-18:30');
    const blockCourt = (cancelReservationIds: string[]) =>
      postBlock(club.admin, club.court, FRIDAY_EVENING, MONDAY_MORNING, {cancelReservationIds});
    return {...club, booking, blockCourt};
  }

  it('lists the booking beforehand', async () => {
    const {admin, court, booking} = await createBookedCourt();
    const query = 'startsOn=2026-06-19&startTime=18:00&endsOn=2026-06-19&endTime=24:00';

    const {body} = await admin.get(`/courts/${court.id}/block-conflicts?${query}`);

    expect(body.items).toEqual([booking]);
  });

  it('is refused unless the request names the booking', async () => {
    const {blockCourt} = await createBookedCourt();

    expect((await blockCourt([])).body.error.code).toBe('block_conflicts_changed');
  });

  it('cancels the named booking', async () => {
    const {member, booking, blockCourt} = await createBookedCourt();

    await blockCourt([booking.id]);

    expect((await getReservation(member, booking)).cancellationCause).toBe('block');
  });

  it('notifies the booker', async () => {
    const {member, booking, blockCourt} = await createBookedCourt();

    await blockCourt([booking.id]);

    expect(await listEvents(member, 'reservation_cancelled')).toHaveLength(1);
  });
});

it('starts a block no earlier than the current minute', async () => {
  const {admin, court} = await createGroupWithCourt(server);
  server.clock.setNow('2026-06-15T12:10:30Z');

  const {body} = await postBlock(admin, court, '2026-06-15 07:00', '2026-06-15 22:00');

  expect(body.startsAt).toBe('2026-06-15T12:10:00+00:00');
});

it("keeps a block's wall-clock times across a clock change", async () => {
  const {admin, court} = await createGroupWithCourt(server, {timeZone: 'America/New_York'});

  const {body} = await postBlock(admin, court, '2026-10-31 18:00', '2026-11-01 10:00');

  expect(body).toMatchObject({
    startsAt: '2026-10-31T18:00:00-04:00',
    endsAt: '2026-11-01T10:00:00-05:00',
  });
});

it('accepts a block of exactly 90 days', async () => {
  const {admin, court} = await createGroupWithCourt(server);

  expect((await postBlock(admin, court, FRIDAY_EVENING, '2026-09-17 18:00')).status).toBe(201);
});

it.each([
  [FRIDAY_EVENING, FRIDAY_EVENING, 'block_period_invalid'],
  [FRIDAY_EVENING, '2026-09-17 18:30', 'block_too_long'],
  ['2026-06-15 07:00', '2026-06-15 12:00', 'block_in_past'],
  ['9999-12-31 07:00', '9999-12-31 24:00', 'reservation_too_far_ahead'],
])('refuses a block from %s to %s with %s', async (start, end, code) => {
  const {admin, court} = await createGroupWithCourt(server);

  expect(await postBlock(admin, court, start, end)).toMatchObject({
    status: 422,
    body: {error: {code}},
  });
});

it('returns 403 for a block by a member without manage_courts', async () => {
  const {member, court} = await createGroupWithCourt(server);

  expect((await postBlock(member, court, FRIDAY_EVENING, MONDAY_MORNING)).status).toBe(403);
});

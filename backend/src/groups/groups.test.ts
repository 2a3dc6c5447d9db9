import {createGroupWithMember, createTestGroup} from '../../../dev/testing/groupFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const server = setUpTestServer();

it('makes the creator the admin of a public group that requires confirmation', async () => {
  const group = await createTestGroup(await server.createUser());

  expect(group).toMatchObject({
    role: 'admin',
    visibility: 'public',
    requireConfirmation: true,
    memberCount: 1,
  });
});

it.each(['Mars/Olympus', 'constructor'])('rejects the time zone %s', async timeZone => {
  const user = await server.createUser();

  const response = await user.post('/groups', {name: 'Lakeside', city: 'Curitiba', timeZone});

  expect(response.status).toBe(422);
});

it('lists members by name, ignoring accents', async () => {
  const zoe = await server.createUser({displayName: 'Zoe'});
  const group = await createTestGroup(zoe, [await server.createUser({displayName: 'Érica'})]);

  const {body} = await zoe.get(`/groups/${group.id}/members`);

  expect(body.items.map(member => member.displayName)).toEqual(['Érica', 'Zoe']);
});

describe('PATCH /groups/:id', () => {
  let admin;
  let path;

  beforeAll(async () => {
    ({admin, path} = await createGroupWithMember(server));
  });

  it.each([
    {name: 'Hill Park'},
    {city: 'Recife'},
    {timeZone: 'Europe/Lisbon'},
    {visibility: 'private'},
    {requireConfirmation: false},
    {maxBookingMinutes: 120},
    {maxActiveBookings: 5},
    {cancelCutoffHours: 0},
    {maxAdvanceDays: 14},
  ])('changes only %j', async patch => {
    const {body: previousGroup} = await admin.get(path);

    const {body} = await admin.patch(path, patch);

    expect(body).toEqual({...previousGroup, ...patch});
  });

  it('turns the booking window off with null', async () => {
    await admin.patch(path, {maxAdvanceDays: 7});

    expect((await admin.patch(path, {maxAdvanceDays: null})).body.maxAdvanceDays).toBeNull();
  });

  it('accepts the name and city that normalization expands most', async () => {
    const text = '\uFDFA'.repeat(60);

    expect((await admin.patch(path, {name: text, city: text})).status).toBe(200);
  });

  it.each([
    {name: 'A'},
    {name: null},
    {city: 'Rio\u0000'},
    {timeZone: 'Mars/Olympus'},
    {visibility: 'secret'},
    {maxBookingMinutes: 0},
    {maxActiveBookings: 1e308},
    {cancelCutoffHours: 1.5},
    {maxAdvanceDays: '7'},
  ])('returns 422 for %j', async patch => {
    expect((await admin.patch(path, patch)).status).toBe(422);
  });
});

it.each(['nonsense', crypto.randomUUID()])(
  'returns 404 for an unknown group id (%#)',
  async groupId => {
    const user = await server.createUser();

    expect((await user.get(`/groups/${groupId}`)).status).toBe(404);
  },
);

it('creates one group for a repeated post of one id', async () => {
  const user = await server.createUser();
  const id = crypto.randomUUID();
  await createTestGroup(user, [], {id});

  await createTestGroup(user, [], {id});

  expect((await user.get('/groups')).body.items).toMatchObject([{id}]);
});

it("gives no access to a user who posts another group's id", async () => {
  const group = await createTestGroup(await server.createUser());

  const response = await (await server.createUser()).post('/groups', group);

  expect(response.status).toBe(404);
});

it('refuses a 201st group', async () => {
  const user = await server.createUser();
  await Promise.all(
    Array.from({length: 200}, () => createTestGroup(user, [], {visibility: 'private'})),
  );

  const {body} = await user.post('/groups', {name: 'Hill Park', city: 'Recife', timeZone: 'UTC'});

  expect(body.error.code).toBe('group_limit_reached');
});

it('refuses a request to a group with 1,000 memberships', async () => {
  const group = await createTestGroup(await server.createUser());
  await server.database.query(
    `WITH applicants AS (
       INSERT INTO profiles (starting_level, level, created_at)
       SELECT 3, 3, now() FROM generate_series(1, 999) RETURNING id
     )
     INSERT INTO memberships (group_id, profile_id, status, requested_at)
     SELECT $1, id, 'pending', now() FROM applicants`,
    [group.id],
  );

  const {body} = await (await server.createUser()).post(`/groups/${group.id}/requests`);

  expect(body.error.code).toBe('group_full');
});

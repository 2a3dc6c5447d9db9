import {requireSuccess} from '../../../dev/testing/apiClient';
import {joinTestGroup} from '../../../dev/testing/groupFixtures';
import {
  buildPlayers,
  confirmTestMatch,
  createPendingMatch,
  createTestMatch,
} from '../../../dev/testing/matchFixtures';
import {buildPhotoFile, uploadTestPhoto} from '../../../dev/testing/photoFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

/** The first bytes of a JPEG, as PostgreSQL prints a bytea. */
const JPEG_PREFIX = 'xffd8ffdb';

const server = setUpTestServer();

function deleteAccount(user, password = user.password) {
  return server.createClient(user.session.accessToken).delete('/me', {password});
}

async function findTablesContaining(texts) {
  const tables = await server.database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  const tableNames = [];
  for (const {tablename} of tables) {
    const rows = await server.database.query(
      `SELECT FROM ${tablename} AS record WHERE record::text ILIKE ANY ($1)`,
      [texts.map(text => `%${text}%`)],
    );
    if (rows.length > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

it('leaves the name, e-mail, photo and device token in no table', async () => {
  const {author, opponent, match} = await createPendingMatch({
    createUser: profile => server.createUser({displayName: 'Zelda Quintanilha', ...profile}),
  });
  await confirmTestMatch(opponent, match);
  await author.post('/devices', {token: 'device-token-1', platform: 'ios'});
  const {photoKey} = await requireSuccess(uploadTestPhoto(author, buildPhotoFile(), server.url));
  const personalData = ['Quintanilha', author.email, photoKey, JPEG_PREFIX, 'device-token-1'];
  expect(await findTablesContaining(personalData)).toEqual([
    'accounts',
    'device_tokens',
    'photos',
    'profiles',
  ]);

  await deleteAccount(author);

  expect(await findTablesContaining(personalData)).toEqual([]);
});

it('clears a dispute reason that could name the player', async () => {
  const {author, opponent, path} = await createPendingMatch(server);
  await opponent.post(`${path}/dispute`, {version: 1, reason: 'Ana lost set 2'});

  await deleteAccount(author);

  expect((await opponent.get(path)).body.disputeReason).toBeNull();
});

it.each(['sessions', 'notifications'])("erases the account's %s", async tableName => {
  const {opponent} = await createPendingMatch(server);

  await deleteAccount(opponent);

  expect(
    await server.database.query(`SELECT id FROM ${tableName} WHERE profile_id = $1`, [opponent.id]),
  ).toEqual([]);
});

it("replaces the name in other players' notifications", async () => {
  const {author, opponent} = await createPendingMatch(server);

  await deleteAccount(author);

  const {body} = await opponent.get('/notifications');
  const {actor} = body.items.find(({event}) => event.type === 'match_entered');
  expect(actor.displayName).toBe('Deleted player');
});

it("keeps the opponent's level, also through a later replay", async () => {
  const {author, opponent, match, group} = await createPendingMatch(server);
  await confirmTestMatch(opponent, match);
  const newcomer = await server.createUser();
  await joinTestGroup(group.id, author, newcomer);
  await deleteAccount(opponent);

  const earlierMatch = await createTestMatch(author, {
    playedOn: '2020-01-01',
    players: buildPlayers(author, newcomer),
  });
  await confirmTestMatch(newcomer, earlierMatch);
  await requireSuccess(author.delete(`/matches/${earlierMatch.id}`));

  expect((await author.get('/me')).body.level).toBe(3.55);
});

it("makes the remaining member the admin of the account's group", async () => {
  const {author, opponent, group} = await createPendingMatch(server);

  await deleteAccount(author);

  const {body} = await opponent.get(`/groups/${group.id}/members`);
  expect(body.items).toMatchObject([{profileId: opponent.id, role: 'admin'}]);
});

it('returns 429 for the correct password after 10 wrong ones', async () => {
  const user = await server.createUser();
  await Promise.all(Array.from({length: 10}, () => deleteAccount(user, 'wrong123')));

  expect((await deleteAccount(user)).status).toBe(429);
});

it('keeps no photo from uploads that run in parallel', async () => {
  const user = await server.createUser();
  const uploads = Array.from({length: 8}, () =>
    uploadTestPhoto(user, buildPhotoFile(), server.url),
  );

  await Promise.all([...uploads, deleteAccount(user)]);

  expect(await findTablesContaining([user.id])).toEqual(['profiles']);
});

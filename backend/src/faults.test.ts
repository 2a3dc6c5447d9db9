import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout} from 'node:timers/promises';
import {promisify} from 'node:util';
import {SMTPServer} from 'smtp-server';
import {buildDatabaseUrl, createDatabaseIfMissing, runMaintenanceQuery} from '../../dev/database';
import {spawnProductionApi} from '../../dev/productionApi';
import {createTestClient} from '../../dev/testing/apiClient';
import {
  buildReservationRequest,
  createGroupWithCourt,
  createTestCourt,
  createTestReservation,
  getFutureDate,
} from '../../dev/testing/courtFixtures';
import {
  buildMatchRequest,
  createPendingMatch,
  createTestMatch,
} from '../../dev/testing/matchFixtures';
import {listEvents} from '../../dev/testing/notificationFixtures';
import {buildPhotoFile, fetchTestPhoto, uploadTestPhoto} from '../../dev/testing/photoFixtures';
import {createActiveSeason} from '../../dev/testing/seasonFixtures';
import {setUpTestServer} from '../../dev/testing/testServer';
import {createTestUser} from '../../dev/testing/testUser';
import {lockMatch} from './matches/accessService';

const WRITER_COUNT = 8;

const server = setUpTestServer();
const databaseName = new URL(server.databaseUrl).pathname.slice(1);
const runningProcesses = [];

afterEach(() => runningProcesses.splice(0).forEach(child => child.kill('SIGKILL')));

async function startInstance(settings = {}) {
  const api = await spawnProductionApi({DATABASE_URL: server.databaseUrl, ...settings});
  runningProcesses.push(api.process);
  return {
    ...api,
    createUser: profile => createTestUser(profile, api.url),
    createClient: user => createTestClient(api.url, user?.session.accessToken),
  };
}

function startTwoInstances() {
  return Promise.all([startInstance(), startInstance()]);
}

async function waitUntilRowExists(sql) {
  while ((await server.database.query(sql)).length === 0) {
    await setTimeout(20);
  }
}

function dropConnections() {
  return runMaintenanceQuery(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
    [databaseName],
  );
}

/** Repeats a failed post on the next instance, as a phone behind a load balancer does. */
async function postUntilAnswered(clients, {path, body}) {
  for (let attempt = 0; ; attempt++) {
    const response = await clients[attempt % clients.length].post(path, body).catch(() => null);
    if (response && response.status !== 503) {
      return response.status;
    }
  }
}

it.each([
  ['an instance is killed', instance => instance.process.kill('SIGKILL')],
  ['the database connections are dropped', dropConnections],
])('stores each match and reservation once when %s during writes', async (_title, injectFault) => {
  const instances = await startTwoInstances();
  const {admin, court} = await createGroupWithCourt(instances[0]);
  await server.database.query('UPDATE groups SET max_active_bookings = 100');
  const clients = instances.map(instance => instance.createClient(admin));
  const writes = Array.from({length: 60}, (_, index) => [
    {path: '/matches', body: buildMatchRequest(admin)},
    {
      path: '/reservations',
      body: buildReservationRequest(court, `${getFutureDate(index + 1)} 18:00-19:00`),
    },
  ]).flat();
  const expectedIds = writes.map(({body}) => body.id).sort();

  async function runWriter() {
    for (let write = writes.pop(); write; write = writes.pop()) {
      if (writes.length % 25 === 10) {
        await injectFault(instances[0]);
      }
      expect([200, 201]).toContain(await postUntilAnswered(clients, write));
    }
  }
  await Promise.all(Array.from({length: WRITER_COUNT}, runWriter));

  const rows = await server.database.query(
    `SELECT match_id AS id FROM match_players WHERE profile_id = $1
     UNION ALL SELECT id FROM reservations WHERE booked_by = $1 ORDER BY id`,
    [admin.id],
  );
  expect(rows.map(row => row.id)).toEqual(expectedIds);
});

it('answers 503 while the database refuses connections, and recovers by itself', async () => {
  const instance = await startInstance();
  const user = await instance.createUser();
  async function getStatuses() {
    const responses = [
      await user.get('/health'),
      await user.post('/matches', buildMatchRequest(user)),
    ];
    return responses.map(response => response.status);
  }

  await runMaintenanceQuery(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await dropConnections();
  const outageStatuses = await getStatuses();
  await runMaintenanceQuery(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);

  expect(outageStatuses).toEqual([503, 503]);
  expect(await getStatuses()).toEqual([200, 201]);
});

it('accepts a reset request and keeps serving after SMTP has stopped', async () => {
  const smtpListener = new SMTPServer({disabledCommands: ['STARTTLS']}).listen(0, '127.0.0.1');
  await once(smtpListener, 'listening');
  const instance = await startInstance({
    SMTP_URL: `smtp://127.0.0.1:${smtpListener.address().port}`,
  });
  const user = await instance.createUser();
  await once(smtpListener.close(), 'close');
  const loggedFailure = new Promise(resolve =>
    instance.process.stdout.on('data', output => output.includes('reset mail failed') && resolve()),
  );

  const response = await user.post('/auth/forgot', {email: user.email});
  await loggedFailure;

  expect([response.status, (await user.get('/me')).status]).toEqual([202, 200]);
});

it('confirms each overdue match once when two instances start together', async () => {
  server.clock.setNow('2026-03-01T12:00:00Z');
  const {author, request} = await createPendingMatch(server);
  for (let count = 1; count < 60; count++) {
    await createTestMatch(author, {...request, id: crypto.randomUUID()});
  }

  await startTwoInstances();
  await waitUntilRowExists(
    "SELECT WHERE NOT EXISTS (SELECT FROM matches WHERE status = 'pending')",
  );

  expect(await listEvents(author, 'match_confirmed')).toHaveLength(60);
});

it('finishes a request in flight on SIGTERM, then exits with code 0', async () => {
  const instance = await startInstance();
  const user = await instance.createUser();
  const request = buildMatchRequest(user);
  const exit = once(instance.process, 'exit');
  let response;

  await server.database.runTransaction(async transaction => {
    await lockMatch(transaction, request.id);
    response = user.post('/matches', request);
    await waitUntilRowExists(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'",
    );
    instance.process.kill('SIGTERM');
    while (
      await instance
        .createClient()
        .get('/health')
        .catch(() => null)
    ) {
      await setTimeout(20);
    }
  });

  expect((await response).status).toBe(201);
  expect(await exit).toEqual([0, null]);
});

it('serves the same data and photos from a dump restored into an empty database', async () => {
  const original = await startInstance();
  const {ana, tom, group, path, createConfirmedResult} = await createActiveSeason(original);
  await createConfirmedResult(ana, tom);
  const court = await createTestCourt(ana, group);
  const date = getFutureDate(2);
  await createTestReservation(ana, court, `${date} 18:00-19:00`);
  const {photoKey} = (await uploadTestPhoto(ana, buildPhotoFile(), original.url)).body;
  async function readData(instance) {
    const paths = [
      '/me',
      '/matches',
      '/notifications',
      `/groups/${group.id}/ranking`,
      path,
      `/courts/${court.id}/slots?date=${date}`,
    ];
    const photo = await fetchTestPhoto(ana, photoKey, instance.url);
    return [
      ...(await Promise.all(paths.map(instance.createClient(ana).get))),
      {status: photo.status, body: Buffer.from(await photo.arrayBuffer())},
    ];
  }

  const restoredUrl = buildDatabaseUrl(`${databaseName}_restored`);
  await createDatabaseIfMissing(`${databaseName}_restored`);
  await promisify(execFile)('sh', [
    '-c',
    'pg_dump --format=custom "$0" | pg_restore --no-owner --dbname="$1"',
    server.databaseUrl,
    restoredUrl,
  ]);
  const restored = await startInstance({DATABASE_URL: restoredUrl});

  const expectedData = (await readData(original)).map(({body}) => ({status: 200, body}));
  expect(await readData(restored)).toEqual(expectedData);
});

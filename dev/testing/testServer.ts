import type {ProfilePatch} from '@tramline/domain';
import moment from 'moment';
import {startServer, type RunningServer} from '../../backend/src/server';
import {createDevContext, LOOPBACK_HTTP_CONFIG} from '../context';
import {buildDatabaseUrl, createDatabaseIfMissing} from '../database';
import {createTestClient} from './apiClient';
import {createTestUser} from './testUser';

/** A Monday. Every backend test starts at this instant. */
const START_TIME = '2026-06-15T12:00:00Z';

function createTestClock() {
  let now = new Date(START_TIME);
  return {
    getNow: () => now,
    setNow(instant: string) {
      now = new Date(instant);
    },
    advance(amount: number, unit: moment.unitOfTime.DurationConstructor) {
      now = moment.utc(now).add(amount, unit).toDate();
    },
  };
}

/** Serves the real API for one test file, on a database of its own and a manual clock. */
export function setUpTestServer(configOverrides = {}) {
  const prefix = process.env.TRAMLINE_DATABASE_PREFIX;
  const databaseName = `${prefix}_${crypto.randomUUID().slice(0, 8)}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  const context = {...createDevContext(databaseUrl), clock: createTestClock()};
  let runningServer: RunningServer;

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseName, `${prefix}_template`);
    runningServer = await startServer(context, {...LOOPBACK_HTTP_CONFIG, ...configOverrides});
  });
  beforeEach(() => context.clock.setNow(START_TIME));
  afterAll(() => runningServer.stop());

  return {
    ...context,
    context,
    databaseUrl,
    get url() {
      return `http://127.0.0.1:${runningServer.port}`;
    },
    get client() {
      return createTestClient(this.url);
    },
    createClient(accessToken: string) {
      return createTestClient(this.url, accessToken);
    },
    createUser(profile?: ProfilePatch) {
      return createTestUser(profile, this.url);
    },
  };
}

import {once} from 'node:events';
import type {ProfilePatch} from '@tramline/domain';
import moment from 'moment';
import {createApp} from '../../backend/src/app';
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

/** Serves the real API for one test file, with its own database, a manual clock and no jobs. */
export function setUpTestServer(configOverrides = {}) {
  const prefix = process.env.TRAMLINE_DATABASE_PREFIX;
  const databaseName = `${prefix}_${crypto.randomUUID().slice(0, 8)}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  const context = {...createDevContext(databaseUrl), clock: createTestClock()};
  let listener;

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseName, `${prefix}_template`);
    listener = createApp(context, {...LOOPBACK_HTTP_CONFIG, ...configOverrides}).listen(
      0,
      '127.0.0.1',
    );
    await once(listener, 'listening');
  });
  beforeEach(() => context.clock.setNow(START_TIME));
  afterAll(() => once(listener.close(), 'close').then(context.database.close));

  return {
    ...context,
    context,
    databaseUrl,
    get url() {
      return `http://127.0.0.1:${listener.address().port}`;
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

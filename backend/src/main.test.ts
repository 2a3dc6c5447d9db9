import {spawnProductionApi} from '../../dev/productionApi';
import {createTestMatch} from '../../dev/testing/matchFixtures';
import {setUpTestServer} from '../../dev/testing/testServer';
import {createTestUser} from '../../dev/testing/testUser';

const {databaseUrl} = setUpTestServer();
let api;

afterEach(() => api.process.kill('SIGKILL'));

it.each(['Europe/Berlin', 'America/Sao_Paulo', 'Pacific/Auckland'])(
  'keeps playedOn unchanged on a server in %s',
  async timeZone => {
    api = await spawnProductionApi({DATABASE_URL: databaseUrl, TZ: timeZone});

    const match = await createTestMatch(await createTestUser({}, api.url), {
      playedOn: '2026-03-01',
    });

    expect(match.playedOn).toBe('2026-03-01');
  },
);

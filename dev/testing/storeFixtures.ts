import {enqueueDeletion, enqueueMatch} from '@/data/match-queue/enqueue';
import {syncMatchQueue} from '@/data/match-queue/syncMatchQueue';
import {authenticateUser} from '@/data/session/sessionThunks';
import {createInMemoryServer, type InMemoryServer} from '../in-memory-server/server';
import {buildMatch} from './matchFixtures';
import {createTestPhone, launchStore} from './testPhone';

export const ANA_CREDENTIALS = {email: 'ana@example.com', password: 'forehand1'};

function createInMemoryTransport(server: InMemoryServer) {
  return {
    async sendRequest(request) {
      const query = Object.fromEntries(
        Object.entries(request.query ?? {}).filter(([, value]) => value),
      );
      const {status, body} = JSON.parse(JSON.stringify(server.handleRequest({...request, query})));
      return status < 300 ? {status, data: body} : {error: {...body.error, status}};
    },
  };
}

/** Runs the promises and storage writes that are due. It needs Jest's fake timers. */
export function flushTasks() {
  return jest.advanceTimersByTimeAsync(20);
}

/** A signed-in store in front of an in-memory server. It needs Jest's fake timers. */
export async function createSignedInStore() {
  const server = createInMemoryServer();
  const phone = createTestPhone(createInMemoryTransport(server));
  let store = await launchStore(phone);
  await store.dispatch(authenticateUser('signup', ANA_CREDENTIALS));
  await flushTasks();
  const {profileId} = store.getState().session;

  async function enqueueAndSync(thunk) {
    await store.dispatch(thunk);
    store.dispatch(syncMatchQueue());
    await flushTasks();
  }

  return {
    server,
    phone,
    profileId,
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
    buildNewMatch: (overrides = {}) =>
      buildMatch(profileId, {version: undefined, arrivalOrder: undefined, ...overrides}),
    saveMatch: match => enqueueAndSync(enqueueMatch(match)),
    deleteMatch: match => enqueueAndSync(enqueueDeletion(match)),
    listServerMatches: () => [...server.state.matches.values()],
    kill: () => store.kill(),
    async restart() {
      store.kill();
      store = await launchStore(phone);
    },
  };
}

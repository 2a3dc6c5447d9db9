import {createMemoryStorage} from '@dev/stand-ins/memoryStorage';
import {ANA_CREDENTIALS, createSignedInStore, flushTasks} from '@dev/testing/storeFixtures';
import {authenticateUser, deleteAccount, signOut} from './sessionThunks';

const UNAUTHENTICATED = {error: {status: 401, code: 'unauthenticated'}};

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createSignedInStore();
});

afterEach(() => app.kill());

/** Refuses every request until a refresh has been sent, and returns the handler of refreshes. */
function expireAccessToken() {
  const handleRefresh = jest.fn(forwardRequest => forwardRequest());
  app.phone.interceptRequest = ({path}, forwardRequest) => {
    if (path === '/auth/refresh') {
      return handleRefresh(forwardRequest);
    }
    return handleRefresh.mock.calls.length > 0 ? forwardRequest() : UNAUTHENTICATED;
  };
  return handleRefresh;
}

function requestProfile() {
  return app.dispatch((_dispatch, _getState, {apiClient}) => apiClient.sendRequest({path: '/me'}));
}

it('refreshes once for five requests that get 401 together', async () => {
  const handleRefresh = expireAccessToken();

  const results = await Promise.all(Array.from({length: 5}, requestProfile));

  expect(results.map(result => result.status)).toEqual([200, 200, 200, 200, 200]);
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

it.each([
  {status: null, code: 'network'},
  {status: 500, code: 'internal_error'},
])('keeps the session when the refresh fails with $code', async error => {
  expireAccessToken().mockReturnValue({error});

  await requestProfile();

  expect(app.getState().session.profileId).toBe(app.profileId);
});

it('ends the session and keeps the queue when the refresh is refused', async () => {
  expireAccessToken().mockReturnValue(UNAUTHENTICATED);

  await app.saveMatch(app.buildNewMatch());

  expect(app.getState()).toMatchObject({
    session: {profileId: null},
    matchQueue: {entries: [{status: 'waiting'}]},
  });
});

it('clears the tokens that the keychain kept across a reinstall', async () => {
  app.phone.storage = createMemoryStorage();

  await app.restart();
  await flushTasks();

  expect(app.getState().session.profileId).toBeNull();
  expect(await app.phone.tokenStore.readSession()).toBeNull();
});

describe('account deletion', () => {
  beforeEach(async () => {
    app.phone.interceptRequest = ({path}, forwardRequest) =>
      path === '/matches' ? {error: {status: null, code: 'timeout'}} : forwardRequest();
    await app.saveMatch(app.buildNewMatch());
  });

  async function deleteAccountAndRestart() {
    await app.dispatch(deleteAccount(app.getState().session.profileId, ANA_CREDENTIALS.password));
    await flushTasks();
    await app.restart();
  }

  it("erases the account's queued matches", async () => {
    await deleteAccountAndRestart();

    expect(app.getState().matchQueue.entries).toEqual([]);
  });

  it("keeps another account's queued matches", async () => {
    await app.dispatch(signOut());
    await app.dispatch(authenticateUser('signup', {...ANA_CREDENTIALS, email: 'tom@example.com'}));

    await deleteAccountAndRestart();

    expect(app.getState().matchQueue.entries).toHaveLength(1);
  });
});

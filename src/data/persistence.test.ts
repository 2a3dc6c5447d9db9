import {buildMatch} from '@dev/testing/matchFixtures';
import {createSignedInStore, flushTasks} from '@dev/testing/storeFixtures';
import {matchesApi} from './endpoints/matches';
import {enqueueMatch} from './match-queue/enqueue';
import {selectWaitingEntries} from './match-queue/selectors';
import {signOut} from './session/sessionThunks';

let app;
let match;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createSignedInStore();
  match = app.buildNewMatch();
});

afterEach(() => app.kill());

function enqueueOffline() {
  app.phone.connectivity.setOnline(false);
  return app.dispatch(enqueueMatch(match));
}

function listWaitingIds() {
  return selectWaitingEntries(app.getState()).map(entry => entry.match.id);
}

it('keeps a match when the app is killed straight after Save', async () => {
  await enqueueOffline();

  await app.restart();

  expect(listWaitingIds()).toEqual([match.id]);
});

it('keeps the queue when storage takes 6 seconds to read', async () => {
  await enqueueOffline();
  const {getItem} = app.phone.storage;
  app.phone.storage.getItem = key =>
    new Promise(resolve => setTimeout(resolve, 6_000)).then(() => getItem(key));

  await Promise.all([app.restart(), jest.advanceTimersByTimeAsync(7_000)]);

  expect(listWaitingIds()).toEqual([match.id]);
});

it('keeps the queue when storage rejects the reads of one launch', async () => {
  await enqueueOffline();
  // redux-persist logs each write that is blocked.
  jest.spyOn(console, 'error').mockImplementation();
  const getItem = jest
    .spyOn(app.phone.storage, 'getItem')
    .mockRejectedValue(new Error('SQLITE_BUSY'));
  await expect(app.restart()).rejects.toThrow('SQLITE_BUSY');
  await flushTasks();
  getItem.mockRestore();

  await app.restart();

  expect(listWaitingIds()).toEqual([match.id]);
});

it('stores only the newest 200 of 5,000 browsed matches, beside the queue', async () => {
  for (let arrivalOrder = 1; arrivalOrder <= 5_000; arrivalOrder++) {
    const storedMatch = buildMatch(app.profileId, {arrivalOrder});
    app.server.state.matches.set(storedMatch.id, storedMatch);
  }
  await app.restart();
  const fetchPage = () =>
    app.dispatch(matchesApi.endpoints.getMatchHistory.initiate({}, {direction: 'forward'}));
  while ((await fetchPage()).hasNextPage) {
    await flushTasks();
  }
  await enqueueOffline();

  await app.restart();

  expect(app.getState().offlineCache.getRecentMatches.items).toHaveLength(200);
  expect(listWaitingIds()).toEqual([match.id]);
});

it('erases the stored cache on sign-out', async () => {
  expect(await app.phone.storage.getItem('persist:offlineCache')).toContain('ana@example.com');

  await app.dispatch(signOut());
  await flushTasks();

  expect(await app.phone.storage.getItem('persist:offlineCache')).not.toContain('ana@example.com');
});

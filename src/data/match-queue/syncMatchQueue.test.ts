import {parseSets} from '@dev/testing/matchFixtures';
import {ANA_CREDENTIALS, createSignedInStore, flushTasks} from '@dev/testing/storeFixtures';
import {AppState} from 'react-native';
import {NETWORK_FAILURE} from '@/services/apiTransport';
import {authenticateUser, signOut} from '../session/sessionThunks';
import {selectEntry, selectOwnEntries} from './selectors';

const FIRST_EDIT = parseSets('6-1 6-1');
const SECOND_EDIT = parseSets('6-2 6-2');

let app;
let match;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createSignedInStore();
  match = app.buildNewMatch();
});

afterEach(() => app.kill());

function interceptNextRequest(method, handleRequest) {
  let isIntercepted = false;
  app.phone.interceptRequest = (request, forwardRequest) => {
    if (request.method !== method || isIntercepted) {
      return forwardRequest();
    }
    isIntercepted = true;
    return handleRequest(forwardRequest);
  };
}

function loseNextResponse(method) {
  interceptNextRequest(method, forwardRequest => forwardRequest().then(() => NETWORK_FAILURE));
}

it('sends the entries oldest first on reconnection', async () => {
  const laterMatch = app.buildNewMatch();
  app.phone.connectivity.setOnline(false);
  await app.saveMatch(match);
  await app.saveMatch(laterMatch);

  app.phone.connectivity.setOnline(true);
  await flushTasks();

  expect(app.listServerMatches()).toMatchObject([{id: match.id}, {id: laterMatch.id}]);
});

it('applies an edit that follows a post whose response was lost', async () => {
  loseNextResponse('POST');
  await app.saveMatch(match);

  await app.saveMatch({...match, sets: FIRST_EDIT});

  expect(app.listServerMatches()).toMatchObject([{sets: FIRST_EDIT}]);
});

it('applies a deletion that follows a post whose response was lost', async () => {
  loseNextResponse('POST');
  await app.saveMatch(match);

  await app.deleteMatch(match);

  expect(app.listServerMatches()).toEqual([]);
});

it('applies an edit that follows an edit whose response was lost', async () => {
  await app.saveMatch(match);
  loseNextResponse('PUT');
  await app.saveMatch({...match, sets: FIRST_EDIT});

  await app.saveMatch({...match, sets: SECOND_EDIT});

  expect(app.listServerMatches()).toMatchObject([{sets: SECOND_EDIT}]);
});

it('sends an edit that was made while its entry was in flight', async () => {
  let releaseRequest;
  interceptNextRequest('POST', forwardRequest =>
    new Promise(resolve => (releaseRequest = resolve)).then(forwardRequest),
  );
  await app.saveMatch(match);
  await app.saveMatch({...match, sets: FIRST_EDIT});

  releaseRequest();
  await flushTasks();

  expect(app.listServerMatches()).toMatchObject([{sets: FIRST_EDIT}]);
});

it.each([
  {status: null, code: 'timeout'},
  {status: 429, code: 'rate_limited'},
  {status: 503, code: 'service_unavailable'},
])('retries after 2, 4 and 8 seconds on $code', async error => {
  const startTime = Date.now();
  const attemptSeconds = [];
  app.phone.interceptRequest = () => {
    attemptSeconds.push(Math.round((Date.now() - startTime) / 1000));
    return {error};
  };

  await app.saveMatch(match);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14]);
});

it('syncs on return to the foreground without a connectivity event', async () => {
  interceptNextRequest('POST', () => NETWORK_FAILURE);
  await app.saveMatch(match);
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;

  reportAppState('active');
  await flushTasks();

  expect(app.listServerMatches()).toMatchObject([{id: match.id}]);
});

describe('a match in a group that the author is no longer in', () => {
  beforeEach(async () => {
    const groupId = crypto.randomUUID();
    app.server.state.groups.set(groupId, {
      statusByProfileId: new Map([[app.profileId, 'removed']]),
    });
    await app.saveMatch({...match, groupId});
  });

  it('is kept with the reason', () => {
    expect(selectEntry(app.getState(), match.id)).toMatchObject({
      status: 'rejected',
      error: {code: 'not_group_member'},
    });
  });

  it('does not block a later entry', async () => {
    const laterMatch = app.buildNewMatch();

    await app.saveMatch(laterMatch);

    expect(app.listServerMatches()).toMatchObject([{id: laterMatch.id}]);
  });

  it('can be saved without the group', async () => {
    await app.saveMatch({...match, groupId: null});

    expect(app.listServerMatches()).toMatchObject([{id: match.id, groupId: null}]);
  });
});

describe('a match that is waiting when another account signs in', () => {
  beforeEach(async () => {
    interceptNextRequest('POST', () => NETWORK_FAILURE);
    await app.saveMatch(match);
    await app.dispatch(signOut());
    await app.dispatch(
      authenticateUser('signup', {email: 'tom@example.com', password: 'backhand2'}),
    );
    await jest.advanceTimersByTimeAsync(60_000);
  });

  it('is not shown', () => {
    expect(selectOwnEntries(app.getState())).toEqual([]);
  });

  it('is not sent', () => {
    expect(app.getState().matchQueue.entries).toMatchObject([{status: 'waiting'}]);
  });

  it('syncs when its author returns', async () => {
    await app.dispatch(signOut());

    await app.dispatch(authenticateUser('signin', ANA_CREDENTIALS));
    await flushTasks();

    expect(app.listServerMatches()).toMatchObject([{id: match.id, createdBy: app.profileId}]);
  });
});

import {parseSets} from '@dev/testing/matchFixtures';
import {createSignedInStore, flushTasks} from '@dev/testing/storeFixtures';
import fc from 'fast-check';
import {NETWORK_FAILURE} from '@/services/apiTransport';
import {mergeQueue} from './mergeQueue';
import {selectOwnEntries} from './selectors';

const SEQUENCE_COUNT = Number(process.env.QUEUE_SEQUENCE_COUNT ?? 100);
const TIMEOUT_MS = SEQUENCE_COUNT * 1_000;
const SCORES = ['6-0 6-0', '6-1 6-1', '2-6 2-6'];
const LONGEST_BACKOFF_MS = 60_000;

/** The user edits and deletes what the app shows, which can be older than what the server has. */
function listDisplayedMatches({app}) {
  const state = app.getState();
  return mergeQueue(state.offlineCache.getRecentMatches, selectOwnEntries(state), () => true)
    .matches;
}

function pickDisplayedMatch(model, index) {
  const matches = listDisplayedMatches(model);
  return matches[index % matches.length];
}

function takeItem(items, index) {
  return items.splice(index % items.length, 1)[0];
}

async function saveMatch(model, match, index) {
  const sets = parseSets(SCORES[index % SCORES.length]);
  model.intendedSets[match.id] = sets;
  await model.app.saveMatch({...match, sets});
}

const STEPS = {
  save: (model, index) => saveMatch(model, model.app.buildNewMatch(), index),
  async edit(model, index) {
    const match = pickDisplayedMatch(model, index);
    if (match) {
      await saveMatch(model, match, index);
    }
  },
  async delete(model, index) {
    const match = pickDisplayedMatch(model, index);
    if (match) {
      delete model.intendedSets[match.id];
      await model.app.deleteMatch(match);
    }
  },
  answerRequest(model, index) {
    const request = takeItem(model.requestsInFlight, index);
    request?.respond(request.forward());
  },
  answerAllRequests(model) {
    model.requestsInFlight.splice(0).forEach(request => request.respond(request.forward()));
  },
  loseRequest: (model, index) => takeItem(model.requestsInFlight, index)?.respond(NETWORK_FAILURE),
  loseResponse(model, index) {
    const request = takeItem(model.requestsInFlight, index);
    request?.respond(request.forward().then(() => NETWORK_FAILURE));
  },
  timeOutRequest(model, index) {
    const request = takeItem(model.requestsInFlight, index);
    if (request) {
      model.delayedRequests.push(request);
      request.respond(NETWORK_FAILURE);
    }
  },
  deliverDelayedRequest: (model, index) => takeItem(model.delayedRequests, index)?.forward(),
  restart(model) {
    model.delayedRequests.push(...model.requestsInFlight.splice(0));
    return model.app.restart();
  },
};

async function runSequence(app, steps) {
  const model = {app, intendedSets: {}, requestsInFlight: [], delayedRequests: []};
  app.phone.interceptRequest = ({path}, forward) =>
    path.startsWith('/matches')
      ? new Promise(respond => model.requestsInFlight.push({forward, respond}))
      : forward();
  for (const [stepName, index] of steps) {
    await STEPS[stepName](model, index);
    await flushTasks();
  }

  app.phone.interceptRequest = (_request, forward) => forward();
  STEPS.answerAllRequests(model);
  await jest.advanceTimersByTimeAsync(LONGEST_BACKOFF_MS);
  await Promise.all(model.delayedRequests.map(request => request.forward()));
  return model;
}

function indexSetsById(matches) {
  return Object.fromEntries(matches.map(({id, sets}) => [id, sets]));
}

it(
  'leaves the server and the list with what the user intended, after any sequence of faults',
  async () => {
    jest.useFakeTimers();
    const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(59));

    await fc.assert(
      fc.asyncProperty(fc.array(step, {maxLength: 40, size: 'max'}), async steps => {
        const app = await createSignedInStore();
        try {
          const model = await runSequence(app, steps);

          expect(indexSetsById(app.listServerMatches())).toEqual(model.intendedSets);
          expect(indexSetsById(listDisplayedMatches(model))).toEqual(model.intendedSets);
          expect(
            selectOwnEntries(app.getState()).filter(({status}) => status !== 'synced'),
          ).toEqual([]);
        } finally {
          app.kill();
          jest.clearAllTimers();
          jest.clearAllMocks();
        }
      }),
      {seed: 2_027, numRuns: SEQUENCE_COUNT},
    );
  },
  TIMEOUT_MS,
);

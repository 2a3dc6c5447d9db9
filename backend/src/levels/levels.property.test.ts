import {computeLevelChanges, convertToMatchInput} from '@tramline/domain';
import fc from 'fast-check';
import {createClubWithoutConfirmation, fetchLevels} from '../../../dev/testing/levelFixtures';
import {buildMatchInput, buildPlayers, parseSets} from '../../../dev/testing/matchFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {MATCH_COLUMNS_SQL} from '../matches/queries';

const SEQUENCE_COUNT = Number(process.env.LEVEL_SEQUENCE_COUNT ?? 10);
const TIMEOUT_MS = SEQUENCE_COUNT * 10_000;
const STARTING_LEVELS = [3.5, 3.6, 4.2, 2.9, 1, 7];

const server = setUpTestServer();
let players;
let groupId;

const stepArbitrary = fc.record({
  // Entries are repeated, so that matches accumulate.
  action: fc.constantFrom(
    'enter',
    'enter',
    'enter',
    'confirm',
    'dispute',
    'edit',
    'move',
    'delete',
  ),
  matchIndex: fc.nat(100),
  playerIndexes: fc.shuffledSubarray([...STARTING_LEVELS.keys()], {minLength: 5}),
  format: fc.constantFrom('singles', 'singles', 'doubles'),
  playedOn: fc.integer({min: 1, max: 6}).map(day => `2026-03-0${day}`),
  score: fc.constantFrom('6-4 6-3', '6-0 6-0', '4-6 3-6'),
  hasGroup: fc.boolean(),
  hasGuest: fc.constantFrom(false, false, false, false, true),
});
/** The steps of one batch are sent in parallel. */
const batchesArbitrary = fc.array(fc.array(stepArbitrary, {minLength: 1, maxLength: 4}), {
  minLength: 15,
  maxLength: 25,
});

function buildInput(step, author) {
  const otherPlayers = step.playerIndexes
    .map(index => players[index])
    .filter(player => player !== author);
  const lineup = [author, ...(step.hasGuest ? ['Duda'] : []), ...otherPlayers];
  return buildMatchInput(author.id, {
    format: step.format,
    playedOn: step.playedOn,
    sets: parseSets(step.score),
    groupId: step.hasGroup ? groupId : null,
    players: buildPlayers(...lineup.slice(0, step.format === 'doubles' ? 4 : 2)),
  });
}

function sendStep(step, matches) {
  const candidates = matches.filter(
    match => step.action !== 'confirm' || match.status === 'pending',
  );
  const match = candidates[step.matchIndex % candidates.length];
  if (step.action === 'enter' || !match) {
    const author = players[step.playerIndexes[0]];
    return author.post('/matches', {id: crypto.randomUUID(), ...buildInput(step, author)});
  }
  const {version} = match;
  const path = `/matches/${match.id}`;
  const author = players.find(({id}) => id === match.createdBy);
  const opponent = players.find(({id}) => id === match.players.at(-1).profileId) ?? author;
  switch (step.action) {
    case 'edit':
      return author.put(path, {...buildInput(step, author), version: version + 1});
    case 'move':
      return author.put(path, {
        ...convertToMatchInput(match),
        playedOn: step.playedOn,
        version: version + 1,
      });
    case 'delete':
      return author.delete(path);
    default:
      return opponent.post(`${path}/${step.action}`, {version});
  }
}

function findAllMatches() {
  return server.database.query(
    `SELECT ${MATCH_COLUMNS_SQL} FROM matches ORDER BY played_on, arrival_order`,
  );
}

function listStoredChanges(matches) {
  return matches
    .flatMap(match => match.players)
    .filter(player => player.levelAfter !== null)
    .map(({levelBefore, levelAfter, levelGap}) => ({levelBefore, levelAfter, levelGap}));
}

function replayAllMatches(matches) {
  const levels = new Map<string, number>(
    players.map(({id}, index) => [id, STARTING_LEVELS[index]]),
  );
  const changes = matches
    .filter(
      match => match.status === 'confirmed' && match.players.every(player => player.profileId),
    )
    .flatMap(match => {
      const matchChanges = computeLevelChanges(
        match.players.map(({profileId, side}) => ({
          level: levels.get(profileId),
          isWinner: side === match.winnerSide,
        })),
      );
      match.players.forEach(({profileId}, index) =>
        levels.set(profileId, matchChanges[index].levelAfter),
      );
      return matchChanges;
    });
  // Like the API, JSON turns −0 into 0.
  return JSON.parse(JSON.stringify({levels: [...levels.values()], changes}));
}

async function resetMatches() {
  await server.database.query('DELETE FROM matches');
  await server.database.query('UPDATE profiles SET level = starting_level');
}

beforeAll(async () => {
  ({players, groupId} = await createClubWithoutConfirmation(STARTING_LEVELS, server));
});

it(
  'keeps levels equal to a fresh replay after any entries, confirmations, disputes, edits and deletions',
  async () => {
    const property = fc.asyncProperty(batchesArbitrary, async batches => {
      let matches = [];
      for (const steps of batches) {
        const responses = await Promise.all(steps.map(step => sendStep(step, matches)));
        matches = await findAllMatches();

        expect(responses.filter(response => response.status >= 500)).toEqual([]);
        expect({levels: await fetchLevels(players), changes: listStoredChanges(matches)}).toEqual(
          replayAllMatches(matches),
        );
      }
    });

    await fc.assert(property.beforeEach(resetMatches), {
      seed: 2_027,
      numRuns: SEQUENCE_COUNT,
      endOnFailure: true,
    });
  },
  TIMEOUT_MS,
);

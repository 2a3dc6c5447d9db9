import {
  createConfirmedMatch,
  createTestClub,
  fetchLevels,
} from '../../../dev/testing/levelFixtures';
import {
  buildPlayers,
  confirmTestMatch,
  createPendingMatch,
  createTestMatch,
} from '../../../dev/testing/matchFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const RACE_ROUND_COUNT = 10;

const server = setUpTestServer();

it('can change while there are only pending matches and matches with guests', async () => {
  const {author} = await createPendingMatch(server);
  await createTestMatch(author);

  const response = await author.patch('/me', {startingLevel: 5});

  expect(response.body).toMatchObject({level: 5, isStartingLevelLocked: false});
});

describe('after a match has changed the level', () => {
  let player;
  let match;

  beforeEach(async () => {
    const {players} = await createTestClub([3.5, 3.5], server);
    [player] = players;
    match = await createConfirmedMatch(players);
  });

  it('rejects another starting level', async () => {
    const response = await player.patch('/me', {startingLevel: 5});

    expect(response).toMatchObject({status: 422, body: {error: {code: 'starting_level_locked'}}});
  });

  it('accepts the unchanged starting level and keeps the level', async () => {
    const response = await player.patch('/me', {startingLevel: 3.5, hand: 'left'});

    expect(response.body).toMatchObject({hand: 'left', level: 3.55, isStartingLevelLocked: true});
  });

  it('unlocks when that match is deleted', async () => {
    await player.delete(`/matches/${match.id}`);

    expect((await player.get('/me')).body.isStartingLevelLocked).toBe(false);
  });
});

it('either applies or rejects a change that races with a confirmation', async () => {
  const {players} = await createTestClub([3.5, 3.5], server);
  const [ana, tom] = players;
  const expectedLevelsByStatus = {200: [5.0091, 3.4909], 422: [3.55, 3.45]};

  for (let roundIndex = 0; roundIndex < RACE_ROUND_COUNT; roundIndex++) {
    const match = await createTestMatch(ana, {players: buildPlayers(ana, tom)});
    const confirmation = confirmTestMatch(tom, match);
    // Each round lets the confirmation get further before the change arrives.
    await new Promise(resolve => setTimeout(resolve, roundIndex));
    const {status} = await ana.patch('/me', {startingLevel: 5});
    await confirmation;

    expect(await fetchLevels(players)).toEqual(expectedLevelsByStatus[status]);

    await ana.delete(`/matches/${match.id}`);
    await ana.patch('/me', {startingLevel: 3.5});
  }
});

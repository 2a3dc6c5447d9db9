import {
  buildPlayers,
  createPendingMatch,
  createTestMatch,
  parseSets,
} from '../../../dev/testing/matchFixtures';
import {listEvents} from '../../../dev/testing/notificationFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {confirmOverdueMatches} from './confirmationService';

const server = setUpTestServer();

describe('auto-confirmation', () => {
  it.each([
    [167, 'pending'],
    [168, 'confirmed'],
  ])('leaves a match %i hours after its entry %s', async (hourCount, expectedStatus) => {
    const {author, path} = await createPendingMatch(server);
    server.clock.advance(hourCount, 'hours');

    await confirmOverdueMatches(server.context);

    expect((await author.get(path)).body.status).toBe(expectedStatus);
  });

  it('counts the 7 days from the last edit', async () => {
    const {author, request, path} = await createPendingMatch(server);
    server.clock.advance(6, 'days');
    await author.put(path, {...request, version: 2});
    server.clock.advance(6, 'days');

    await confirmOverdueMatches(server.context);

    expect((await author.get(path)).body.status).toBe('pending');
  });

  it('leaves a disputed match disputed', async () => {
    const {author, opponent, path} = await createPendingMatch(server);
    await opponent.post(`${path}/dispute`, {version: 1});
    server.clock.advance(8, 'days');

    await confirmOverdueMatches(server.context);

    expect((await author.get(path)).body.status).toBe('disputed');
  });

  it('notifies the author once when two runs overlap', async () => {
    const {author} = await createPendingMatch(server);
    server.clock.advance(8, 'days');

    await Promise.all([
      confirmOverdueMatches(server.context),
      confirmOverdueMatches(server.context),
    ]);

    expect(await listEvents(author, 'match_confirmed')).toHaveLength(1);
  });
});

describe('in a group that does not require confirmation', () => {
  async function createConfirmedMatch() {
    const {author, opponent, request} = await createPendingMatch(server);
    await server.database.query('UPDATE groups SET require_confirmation = false');
    const match = await createTestMatch(author, {...request, id: crypto.randomUUID()});
    return {author, opponent, request, path: `/matches/${match.id}`};
  }

  it.each([
    [167, 200],
    [168, 422],
  ])('answers a dispute %i hours after the entry with %i', async (hourCount, expectedStatus) => {
    const {opponent, path} = await createConfirmedMatch();
    server.clock.advance(hourCount, 'hours');

    expect((await opponent.post(`${path}/dispute`, {version: 1})).status).toBe(expectedStatus);
  });

  it('keeps every edit after a dispute pending', async () => {
    const {author, opponent, request, path} = await createConfirmedMatch();
    await opponent.post(`${path}/dispute`, {version: 1});
    await author.put(path, {...request, version: 2});

    expect((await author.put(path, {...request, version: 3})).body.status).toBe('pending');
  });
});

it('lists only the pending matches that the other side logged as results to confirm', async () => {
  const {author, opponent, match} = await createPendingMatch(server);
  await createTestMatch(opponent, {
    players: buildPlayers(opponent, author),
    sets: parseSets('6-0 6-0'),
  });

  expect((await opponent.get('/me/matches-to-confirm')).body.items).toMatchObject([{id: match.id}]);
});

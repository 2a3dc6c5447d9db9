import {createTestGroup} from '../../../dev/testing/groupFixtures';
import {
  buildMatchRequest,
  buildPlayers,
  createPendingMatch,
  createTestMatch,
  parseSets,
} from '../../../dev/testing/matchFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

// The status codes that the in-memory server shares are tested in dev/contract.
const server = setUpTestServer();

function endMemberships(user) {
  return server.database.query("UPDATE memberships SET status = 'removed' WHERE profile_id = $1", [
    user.id,
  ]);
}

it('stores one match for 20 parallel posts of one id', async () => {
  const author = await server.createUser();
  const request = buildMatchRequest(author);

  const responses = await Promise.all(
    Array.from({length: 20}, () => author.post('/matches', request)),
  );

  expect(responses.map(({status}) => status).sort()).toEqual([...Array(19).fill(200), 201]);
});

it('flags one of two parallel entries of the same result as a duplicate', async () => {
  const {author, opponent} = await createPendingMatch(server);
  const result = {players: buildPlayers(author, opponent), sets: parseSets('6-1 6-1')};

  const responses = await Promise.all(
    [author, opponent].map(user => user.post('/matches', buildMatchRequest(user, result))),
  );

  expect(responses.map(({status}) => status).sort()).toEqual([201, 409]);
});

it('stores SQL and markup in a guest name as text', async () => {
  const author = await server.createUser();
  const guestName = "'); DROP TABLE matches; <b>";

  const match = await createTestMatch(author, {players: buildPlayers(author, guestName)});

  expect(match.players[1].displayName).toBe(guestName);
});

describe('a player who has left the group', () => {
  it('shows as a name without a level', async () => {
    const {author, opponent, request} = await createPendingMatch(server);
    await endMemberships(opponent);

    const {body} = await author.get(`/matches/${request.id}`);

    expect(body.players[1]).toMatchObject({displayName: 'Tom Berg', level: null, photoKey: null});
  });

  it('can be kept in an edit', async () => {
    const {author, opponent, request} = await createPendingMatch(server);
    await endMemberships(opponent);

    const response = await author.put(`/matches/${request.id}`, {...request, version: 2});

    expect(response.status).toBe(200);
  });

  it('can still read the match', async () => {
    const {opponent, request} = await createPendingMatch(server);
    await endMemberships(opponent);

    expect((await opponent.get(`/matches/${request.id}`)).status).toBe(200);
  });
});

it('rejects an edit that moves a match into a group without its opponent', async () => {
  const {author, request} = await createPendingMatch(server);
  const otherGroup = await createTestGroup(author);

  const {body} = await author.put(`/matches/${request.id}`, {
    ...request,
    groupId: otherGroup.id,
    version: 2,
  });

  expect(body.error.code).toBe('player_not_member');
});

it('offers fellow members and earlier guests with their match counts', async () => {
  const {author, request} = await createPendingMatch(server);
  await createTestMatch(author, {players: buildPlayers(author, 'joao  prado')});
  await createTestMatch(author, {players: buildPlayers(author, 'João Prado')});

  const {body} = await author.get('/me/players');

  expect(body.items).toMatchObject([
    {displayName: 'João Prado', profileId: null, matchCount: 2, groupIds: []},
    {displayName: 'Tom Berg', matchCount: 1, groupIds: [request.groupId]},
  ]);
});

it("lists a group's matches without its members' other matches", async () => {
  const {author, opponent, request} = await createPendingMatch(server);
  await createTestMatch(author);

  const {body} = await opponent.get(`/groups/${request.groupId}/matches`);

  expect(body.items.map(match => match.id)).toEqual([request.id]);
});

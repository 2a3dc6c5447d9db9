import {buildMatchInput} from '../../domain/src/testing/builders';
import {requireSuccess} from './apiClient';
import {createTestGroup} from './groupFixtures';
import {createTestUser, type TestUser} from './testUser';

export * from '../../domain/src/testing/builders';

/** The first half of `players` is side 1. A string is a guest's name. */
export function buildPlayers(...players: (Pick<TestUser, 'id'> | string)[]) {
  return players.map((player, index) => ({
    side: index < players.length / 2 ? 1 : 2,
    ...(typeof player === 'string' ? {guestName: player} : {profileId: player.id}),
  }));
}

export function buildMatchRequest(author: Pick<TestUser, 'id'>, overrides = {}) {
  return {id: crypto.randomUUID(), ...buildMatchInput(author.id, overrides)};
}

export function createTestMatch(author: TestUser, overrides = {}) {
  return requireSuccess(author.post('/matches', buildMatchRequest(author, overrides)));
}

export function confirmTestMatch(opponent: TestUser, {id, version}) {
  return requireSuccess(opponent.post(`/matches/${id}/confirm`, {version}));
}

/** Ana Ribeiro, the admin of a new group, logs a 6–4, 6–3 win against its member Tom Berg. */
export async function createPendingMatch(server = {createUser: createTestUser}) {
  const author = await server.createUser();
  const opponent = await server.createUser({displayName: 'Tom Berg'});
  const group = await createTestGroup(author, [opponent]);
  const request = buildMatchRequest(author, {
    groupId: group.id,
    players: buildPlayers(author, opponent),
  });
  const match = await createTestMatch(author, request);
  return {author, opponent, group, request, match, path: `/matches/${match.id}`};
}

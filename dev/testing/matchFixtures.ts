import {buildMatchInput} from '../../domain/src/testing/builders';
import {requireSuccess} from './apiClient';
import type {TestUser} from './testUser';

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

import type {MatchInput} from '@tramline/domain';
import {requireSuccess} from './apiClient';
import {createGroupWithPlayers} from './groupFixtures';
import {buildPlayers, confirmTestMatch, createTestMatch} from './matchFixtures';
import {createTestUser, type TestUser} from './testUser';

const PLAYER_NAMES = ['Ana Ribeiro', 'Tom Berg', 'Iris Chen', 'Leo Costa', 'Eva Lind', 'Yuki Mori'];

/** A group with one member for each starting level: Ana (the admin), Tom, Iris, Leo, Eva and Yuki. */
export function createTestClub(startingLevels: number[], server = {createUser: createTestUser}) {
  const profiles = startingLevels.map((startingLevel, index) => ({
    displayName: PLAYER_NAMES[index],
    startingLevel,
  }));
  return createGroupWithPlayers(profiles, server);
}

export async function createClubWithoutConfirmation(
  startingLevels: number[],
  server = {createUser: createTestUser},
) {
  const {players, group} = await createTestClub(startingLevels, server);
  await requireSuccess(players[0].patch(`/groups/${group.id}`, {requireConfirmation: false}));
  return {players, groupId: group.id};
}

/** The first of `players` logs the match and the last confirms it. By default the first half wins. */
export async function createConfirmedMatch(
  players: TestUser[],
  overrides: Partial<MatchInput> = {},
) {
  const match = await createTestMatch(players[0], {
    players: buildPlayers(...players),
    ...overrides,
  });
  return confirmTestMatch(players.at(-1), match);
}

export function fetchLevels(players: TestUser[]) {
  return Promise.all(players.map(async player => (await player.get('/me')).body.level));
}

import type {Pairing} from './types';

/** The circle method: the first player is fixed and the others rotate. Null is a bye. */
function buildRoundRobin(profileIds: string[], divisionRank: number): Pairing[] {
  const circle = profileIds.length % 2 === 0 ? [...profileIds] : [...profileIds, null];
  const pairings: Pairing[] = [];
  for (let round = 1; round < circle.length; round++) {
    for (let index = 0; index < circle.length / 2; index++) {
      const player1Id = circle[index];
      const player2Id = circle[circle.length - 1 - index];
      if (player1Id && player2Id) {
        pairings.push({divisionRank, round, player1Id, player2Id});
      }
    }
    circle.splice(1, 0, ...circle.splice(-1));
  }
  return pairings;
}

/** Pairs each player once with every other player of their division. */
export function buildPairings(divisions: string[][]): Pairing[] {
  return divisions.flatMap((profileIds, index) => buildRoundRobin(profileIds, index + 1));
}

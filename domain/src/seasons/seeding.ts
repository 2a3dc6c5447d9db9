import type {RegisteredPlayer} from '../common/types';
import {listNextDivisions} from './movement';
import type {Season} from './types';

function sortByLevel(players: RegisteredPlayer[]): string[] {
  return [...players]
    .sort((first, second) => (second.level ?? 0) - (first.level ?? 0))
    .map(player => player.profileId);
}

/** Splits the players evenly, strongest first, with the larger divisions at the top. */
export function seedByLevel(players: RegisteredPlayer[], divisionCount: number): string[][] {
  const remainingIds = sortByLevel(players);
  return Array.from({length: divisionCount}, (_, index) =>
    remainingIds.splice(0, Math.ceil(remainingIds.length / (divisionCount - index))),
  );
}

/**
 * Puts each player in the division that `previousSeason` moved them to. The bottom division also
 * takes those whose division no longer exists, and then the newcomers by level.
 */
export function seedByMovement(
  players: RegisteredPlayer[],
  divisionCount: number,
  previousSeason: Season,
): string[][] {
  const divisions = Array.from({length: divisionCount}, (): string[] => []);
  const unassignedIds = new Set(sortByLevel(players));
  for (const {profileId, divisionRank} of listNextDivisions(previousSeason)) {
    if (unassignedIds.has(profileId)) {
      divisions[Math.min(divisionRank, divisionCount) - 1]!.push(profileId);
      unassignedIds.delete(profileId);
    }
  }
  divisions[divisionCount - 1]!.push(...unassignedIds);
  return divisions;
}

/** Returns the season's `divisions` input: profile ids per division, in seeding order. */
export function getSeeding(season: Season): string[][] {
  return season.divisions.map(({standings}) =>
    [...standings]
      .sort((first, second) => first.seed - second.seed)
      .map(({player}) => player.profileId),
  );
}

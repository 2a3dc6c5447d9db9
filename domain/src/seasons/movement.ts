import type {Movement, Season, SeasonSummary} from './types';

type MovementRules = Pick<SeasonSummary, 'divisionCount' | 'promotionCount' | 'relegationCount'>;

const RANK_OFFSETS: Record<Movement, number> = {up: -1, stay: 0, down: 1};

export interface NextDivision {
  profileId: string;
  divisionRank: number;
}

/** Nobody moves up from the top division, or down from the bottom one. */
export function getMovementCounts(
  rules: MovementRules,
  divisionRank: number,
): {upCount: number; downCount: number} {
  return {
    upCount: divisionRank > 1 ? rules.promotionCount : 0,
    downCount: divisionRank < rules.divisionCount ? rules.relegationCount : 0,
  };
}

/** Returns the movement that each position of a division earns, first position first. */
export function listMovementZones(
  rules: MovementRules,
  divisionRank: number,
  playerCount: number,
): Movement[] {
  const {upCount, downCount} = getMovementCounts(rules, divisionRank);
  return Array.from({length: playerCount}, (_, index) => {
    if (index < upCount) {
      return 'up';
    }
    return index < playerCount - downCount ? 'stay' : 'down';
  });
}

export function getNextDivisionRank(divisionRank: number, movement: Movement): number {
  return divisionRank + RANK_OFFSETS[movement];
}

/** Returns where the current standings send each player who is not withdrawn, best player first. */
export function listNextDivisions(season: Season): NextDivision[] {
  return season.divisions.flatMap(({rank, standings}) =>
    standings.flatMap(({player, movementZone}) =>
      movementZone
        ? {profileId: player.profileId, divisionRank: getNextDivisionRank(rank, movementZone)}
        : [],
    ),
  );
}

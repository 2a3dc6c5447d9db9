import {
  getOppositeSide,
  getSidePlayers,
  findProfileSide,
  type MatchFormat,
  type MatchPlayer,
  type Player,
  type Side,
} from '@tramline/domain';

/** The positions that the user fills; the user is always the first player of side 1. */
export type Position = 'partner' | 'opponent' | 'secondOpponent';

/** Keeps the doubles positions during singles, so that switching back restores them. */
export type Lineup = Partial<Record<Position, Player>>;

export const POSITIONS: Record<MatchFormat, Position[]> = {
  singles: ['opponent'],
  doubles: ['partner', 'opponent', 'secondOpponent'],
};

export function getPositionSide(position: Position): Side {
  return position === 'partner' ? 1 : 2;
}

export function createLineup(players: MatchPlayer[], profileId: string): Lineup {
  const ownSide = findProfileSide({players}, profileId) ?? 1;
  const [opponent, secondOpponent] = getSidePlayers(players, getOppositeSide(ownSide));
  const partner = getSidePlayers(players, ownSide).find(player => player.profileId !== profileId);
  return {partner, opponent, secondOpponent};
}

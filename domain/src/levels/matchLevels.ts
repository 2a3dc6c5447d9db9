import {
  listProfileIds,
  type Match,
  type MatchInput,
  type MatchPlayer,
  type MatchStatus,
} from '../matches';
import type {Side} from '../score';
import {computeLevelChanges, type LevelChange, type RatedPlayer} from './levelChange';

type Lineup = Pick<Match | MatchInput, 'players'>;

export function hasGuest({players}: Lineup): boolean {
  return listProfileIds(players).length < players.length;
}

/** A rated match is one that changes its players' levels. */
export function isRatedMatch(match: Lineup & {status: MatchStatus}): boolean {
  return match.status === 'confirmed' && !hasGuest(match);
}

/**
 * Returns the changes that a result will cause once it is confirmed, or null if a level is missing:
 * a guest has none, and a former member's is hidden.
 */
export function predictLevelChanges(
  players: MatchPlayer[],
  winnerSide: Side,
): LevelChange[] | null {
  const ratedPlayers = players.map(({levelBefore, level, side}) => ({
    level: levelBefore ?? level,
    isWinner: side === winnerSide,
  }));
  return ratedPlayers.every((player): player is RatedPlayer => player.level !== null)
    ? computeLevelChanges(ratedPlayers)
    : null;
}

export function getStoredLevelChange(player: MatchPlayer): LevelChange | null {
  const {levelBefore = null, levelAfter = null, levelGap = null} = player;
  return levelBefore === null || levelAfter === null || levelGap === null
    ? null
    : {levelBefore, levelAfter, levelGap};
}

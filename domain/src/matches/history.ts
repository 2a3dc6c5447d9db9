import {includesName} from '../common/names';
import {findProfileSide, getPlayerKey, listOpponents} from './players';
import {NO_GROUP, type MatchFilters, type MatchResult} from './schemas';
import type {Match} from './types';

export type MatchOrderKey = Pick<Match, 'playedOn' | 'arrivalOrder'>;

export function compareNewestFirst(first: MatchOrderKey, second: MatchOrderKey): number {
  if (first.playedOn === second.playedOn) {
    return second.arrivalOrder - first.arrivalOrder;
  }
  return first.playedOn < second.playedOn ? 1 : -1;
}

/** `profileId` must be one of the match's players. */
export function getMatchResult(match: Match, profileId: string): MatchResult {
  return findProfileSide(match, profileId) === match.winnerSide ? 'win' : 'loss';
}

/** The search covers the other players' names, since every match has the name of `profileId`. */
export function satisfiesFilters(match: Match, filters: MatchFilters, profileId: string): boolean {
  const {format, groupId, result, search, opponentKey} = filters;
  const otherPlayers = match.players.filter(player => player.profileId !== profileId);
  return (
    (!format || match.format === format) &&
    (!groupId || (match.groupId ?? NO_GROUP) === groupId) &&
    (!result || getMatchResult(match, profileId) === result) &&
    (!opponentKey || listOpponents(match, profileId).map(getPlayerKey).includes(opponentKey)) &&
    (!search || otherPlayers.some(player => includesName(player.displayName, search)))
  );
}

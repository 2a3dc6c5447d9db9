import {getPlayerInputKey} from './players';
import type {MatchInput} from './schemas';
import type {MatchStatus} from './types';

export interface EntryConditions {
  authorId: string;
  /** Absent for a match without a group. */
  group?: {requireConfirmation: boolean};
  wasEverDisputed: boolean;
}

/** Returns the status that a match has after it is entered or edited. */
export function computeEntryStatus(
  {players}: MatchInput,
  {authorId, group, wasEverDisputed}: EntryConditions,
): MatchStatus {
  if (wasEverDisputed) {
    return 'pending';
  }
  const authorSide = players.find(player => getPlayerInputKey(player) === authorId)?.side;
  const hasRegisteredOpponent = players.some(
    player => player.side !== authorSide && 'profileId' in player,
  );
  const requiresConfirmation = group?.requireConfirmation ?? true;
  return hasRegisteredOpponent && requiresConfirmation ? 'pending' : 'confirmed';
}

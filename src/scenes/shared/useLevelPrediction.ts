import {PLAYERS_PER_SIDE, predictLevelChanges, SIDES, type LevelChange} from '@tramline/domain';
import {useOfflineData} from '@/data/hooks';
import type {MatchToSave} from '@/data/match-queue/enqueue';
import {getToday} from '@/i18n/dates';

export interface LevelPrediction {
  /** In the order of the match's players. */
  changes: LevelChange[];
  /** True when only the server knows the levels that the players had on the match's date. */
  isEstimate: boolean;
}

/** What a match will do to its players' levels; null while a player or a level is missing. */
export function useLevelPrediction(match: MatchToSave): LevelPrediction | null {
  const storedMatch = useOfflineData('getRecentMatches')?.items.find(({id}) => id === match.id);
  if (match.players.length < PLAYERS_PER_SIDE[match.format] * SIDES.length) {
    return null;
  }
  // Current levels may include the result under edit, so an edit starts from the stored match's.
  const players = match.players.map(player => {
    const storedPlayer = storedMatch?.players.find(({profileId}) => profileId === player.profileId);
    return {...player, levelBefore: player.levelBefore ?? storedPlayer?.levelBefore};
  });
  const changes = predictLevelChanges(players, match.winnerSide);
  const isDateChanged = storedMatch !== undefined && storedMatch.playedOn !== match.playedOn;
  const lacksPastLevels =
    match.playedOn < getToday() && players.some(player => !player.levelBefore);
  const isFromServer = match.players.every(player => player.levelBefore);
  return changes && {changes, isEstimate: !isFromServer && (isDateChanged || lacksPastLevels)};
}

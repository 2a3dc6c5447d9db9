import {findProfileSide, getPlayerKey, type Player, type SelectablePlayer} from '@tramline/domain';
import {useMemo} from 'react';
import {useGetSelectablePlayersQuery} from '@/data/endpoints/matches';
import {useAppSelector, useOfflineData, useProfile} from '@/data/hooks';
import {mergeQueue} from '@/data/match-queue/mergeQueue';
import {selectOwnEntries} from '@/data/match-queue/selectors';

export interface PlayerDirectory {
  /** Most played first, by `getPlayerKey`. */
  playersByKey: Map<string, SelectablePlayer>;
  recentPartners: SelectablePlayer[];
  recentOpponents: SelectablePlayer[];
}

export function createGuest(displayName: string): Player {
  return {profileId: null, displayName, photoKey: null, level: null};
}

/** Everyone whom the form can offer. It reads the phone's cache and queue, so it works offline. */
export function usePlayerDirectory(): PlayerDirectory {
  // Refreshes the cache, since someone may have joined a group a moment ago.
  useGetSelectablePlayersQuery();
  const profileId = useProfile().id;
  const selectablePlayers = useOfflineData('getSelectablePlayers');
  const recentMatches = useOfflineData('getRecentMatches');
  const entries = useAppSelector(selectOwnEntries);

  return useMemo(() => {
    const playersByKey = new Map(
      selectablePlayers?.items.map(player => [getPlayerKey(player), player]),
    );
    const partners = new Set<SelectablePlayer>();
    const opponents = new Set<SelectablePlayer>();
    const {matches} = mergeQueue(
      {items: recentMatches?.items ?? [], isComplete: true},
      entries,
      () => true,
    );

    for (const match of matches) {
      for (const {side, ...player} of match.players) {
        const key = getPlayerKey(player);
        if (player.profileId === null && !playersByKey.has(key)) {
          playersByKey.set(key, {...createGuest(player.displayName), groupIds: [], matchCount: 1});
        }
        const selectablePlayer = playersByKey.get(key);
        if (selectablePlayer) {
          (side === findProfileSide(match, profileId) ? partners : opponents).add(selectablePlayer);
        }
      }
    }
    return {playersByKey, recentPartners: [...partners], recentOpponents: [...opponents]};
  }, [selectablePlayers, recentMatches, entries, profileId]);
}

import type {Player} from '@tramline/domain';
import {useActiveGroups, useOfflineData, useProfile} from '@/data/hooks';
import {useAppNavigation} from '../routes';

/** Returns the press handler that opens Player detail, or undefined if the user cannot open it. */
type PlayerLinkGetter = (player: Player) => (() => void) | undefined;

/** Player detail needs a group that both players are in: `preferredGroupId`, or else the largest. */
export function usePlayerLink(preferredGroupId: string | null = null): PlayerLinkGetter {
  const navigation = useAppNavigation();
  const ownProfileId = useProfile().id;
  const ownGroups = useActiveGroups();
  const selectablePlayers = useOfflineData('getSelectablePlayers');

  function findSharedGroupId(profileId: string): string | undefined {
    const playerGroupIds = selectablePlayers?.items.find(
      player => player.profileId === profileId,
    )?.groupIds;
    const [largestSharedGroup] = ownGroups
      .filter(({id}) => profileId === ownProfileId || playerGroupIds?.includes(id))
      .sort((first, second) => second.memberCount - first.memberCount);
    return (ownGroups.find(({id}) => id === preferredGroupId) ?? largestSharedGroup)?.id;
  }

  return ({profileId, level}) => {
    // A guest has no profile, and a former member has no level.
    if (profileId === null || level === null) {
      return undefined;
    }
    const groupId = findSharedGroupId(profileId);
    return groupId ? () => navigation.navigate('PlayerDetail', {groupId, profileId}) : undefined;
  };
}

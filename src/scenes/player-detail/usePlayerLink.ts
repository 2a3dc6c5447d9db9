import type {Player} from '@tramline/domain';
import {useActiveGroups, useOfflineData, useProfile} from '@/data/hooks';
import {useAppNavigation} from '../routes';

/** Returns the press handler that opens Player detail, or undefined if the user cannot open it. */
type PlayerLinkGetter = (player: Player) => (() => void) | undefined;

/** Player detail needs a group that both players are in: `preferredGroupId`, or else any. */
export function usePlayerLink(preferredGroupId: string | null = null): PlayerLinkGetter {
  const navigation = useAppNavigation();
  const ownProfileId = useProfile().id;
  const ownGroupIds = useActiveGroups().map(group => group.id);
  const selectablePlayers = useOfflineData('getSelectablePlayers');

  function findSharedGroupId(profileId: string): string | undefined {
    if (preferredGroupId && ownGroupIds.includes(preferredGroupId)) {
      return preferredGroupId;
    }
    return profileId === ownProfileId
      ? ownGroupIds[0]
      : selectablePlayers?.items.find(player => player.profileId === profileId)?.groupIds[0];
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

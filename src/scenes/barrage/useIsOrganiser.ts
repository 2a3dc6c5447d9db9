import {hasPermission} from '@tramline/domain';
import {useActiveGroups} from '@/data/hooks';

export function useIsOrganiser(groupId: string): boolean {
  return useActiveGroups().some(
    group => group.id === groupId && hasPermission(group, 'manage_barrage'),
  );
}

import type {Group} from '@tramline/domain';
import {useGetGroupQuery} from '@/data/endpoints/groups';
import {useActiveGroups} from '@/data/hooks';
import {useQueryState, type QueryState} from '../shared/useQueryState';

/** The group from the server, or else from the phone. Its error is 403 once the user is not a member. */
export function useGroupState(groupId: string): QueryState<Group> {
  const cachedGroup = useActiveGroups().find(group => group.id === groupId);
  return useQueryState(useGetGroupQuery(groupId), cachedGroup);
}

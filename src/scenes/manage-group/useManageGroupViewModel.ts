import {hasAnyPermission, type Group} from '@tramline/domain';
import {translate} from '@/i18n';
import {useGroupRefresh} from '../group-home/useGroupRefresh';
import {useGroupState} from '../group-home/useGroupState';
import {useAppNavigation, useRouteParams} from '../routes';
import type {QueryState} from '../shared/useQueryState';

interface ManageGroupViewModel {
  groupState: QueryState<Group>;
  title: string;
  refresh: () => Promise<unknown>;
  goBack: () => void;
}

export function useManageGroupViewModel(): ManageGroupViewModel {
  const groupState = useGroupState(useRouteParams<'ManageGroup'>().groupId);
  const isRegularMember = groupState.data && !hasAnyPermission(groupState.data);

  return {
    groupState,
    title: translate(isRegularMember ? 'groups.about.title' : 'groupAdmin.title'),
    refresh: useGroupRefresh(groupState),
    goBack: useAppNavigation().goBack,
  };
}

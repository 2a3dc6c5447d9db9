import type {Group} from '@tramline/domain';
import {useAppNavigation, useRouteParams, type GroupTab} from '../routes';
import type {QueryState} from '../shared/useQueryState';
import {useGroupState} from './useGroupState';

interface GroupHomeViewModel {
  group: QueryState<Group>;
  tab: GroupTab;
  fixtureId: string | undefined;
  selectTab: (tab: GroupTab) => void;
  openManageGroup: () => void;
  goBack: () => void;
}

export function useGroupHomeViewModel(): GroupHomeViewModel {
  const navigation = useAppNavigation();
  const {groupId, tab = 'ranking', fixtureId} = useRouteParams<'GroupHome'>();

  return {
    group: useGroupState(groupId),
    tab,
    fixtureId,
    selectTab(nextTab) {
      if (nextTab !== tab) {
        navigation.setParams({tab: nextTab, fixtureId: undefined});
      }
    },
    openManageGroup: () => navigation.navigate('ManageGroup', {groupId}),
    goBack: navigation.goBack,
  };
}

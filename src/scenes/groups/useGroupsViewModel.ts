import {
  collapseWhitespace,
  satisfiesGroupSearch,
  type Group,
  type GroupSummary,
} from '@tramline/domain';
import {useState} from 'react';
import {useGetGroupsQuery, useGetPublicGroupsInfiniteQuery} from '@/data/endpoints/groups';
import {useOfflineData} from '@/data/hooks';
import {useGroupRefresh} from '../group-home/useGroupRefresh';
import {useAppNavigation} from '../routes';
import {useDebouncedValue} from '../shared/useDebouncedValue';
import {usePagedList, type PagedList} from '../shared/usePagedList';
import {useQueryState, type QueryState} from '../shared/useQueryState';

export interface GroupsViewModel {
  searchText: string;
  setSearchText: (text: string) => void;
  isSearching: boolean;
  /** Holds only the groups that satisfy the search. */
  ownGroups: QueryState<Group[]>;
  publicGroups: PagedList<GroupSummary>;
  refresh: () => Promise<unknown>;
  openGroup: (group: Group) => void;
  openGroupForm: () => void;
  openJoinForm: () => void;
}

export function useGroupsViewModel(): GroupsViewModel {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(collapseWhitespace(searchText));
  const ownGroups = useQueryState(useGetGroupsQuery(), useOfflineData('getGroups'));
  const publicGroups = usePagedList(useGetPublicGroupsInfiniteQuery(search));

  return {
    searchText,
    setSearchText,
    isSearching: search !== '',
    ownGroups: {
      ...ownGroups,
      data: ownGroups.data?.items.filter(group => satisfiesGroupSearch(group, search)),
    },
    publicGroups,
    refresh: useGroupRefresh(ownGroups),
    openGroup: group => navigation.navigate('GroupHome', {groupId: group.id}),
    openGroupForm: () => navigation.navigate('GroupForm', {}),
    openJoinForm: () => navigation.navigate('JoinGroup', {}),
  };
}

import {collapseWhitespace, NO_GROUP, type MatchFilters} from '@tramline/domain';
import {useMemo, useState} from 'react';
import type {Option} from '@/components/OptionList/OptionList';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {useActiveGroups, useAppSelector, useOfflineData, useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {useAppNavigation} from '../routes';
import {useDebouncedValue} from '../shared/useDebouncedValue';
import {useMatchHistory, type MatchHistoryState} from '../shared/useMatchHistory';
import {useOpenMatch} from '../shared/useOpenMatch';

export interface MatchHistoryViewModel {
  profileId: string;
  history: MatchHistoryState;
  filters: MatchFilters;
  /** The filters of the sheet that are set; the search is not one of them. */
  filterCount: number;
  groupOptions: Option<string | undefined>[];
  /** Null while the search field is closed. */
  searchText: string | null;
  scrollResetKey: string;
  filterSheet: SheetController;
  setSearchText: (text: string | null) => void;
  changeFilters: (changes: MatchFilters) => void;
  resetFilters: () => void;
  openMatch: (matchId: string) => void;
  openMatchForm: () => void;
}

/** Includes the groups of recent matches, since the player may have left one. */
function useGroupOptions(): Option<string | undefined>[] {
  const namesById = new Map(useActiveGroups().map(group => [group.id, group.name]));
  for (const {groupId, groupName} of useOfflineData('getRecentMatches')?.items ?? []) {
    if (groupId && groupName) {
      namesById.set(groupId, groupName);
    }
  }
  return [
    {value: undefined, label: translate('history.allMatches')},
    ...Array.from(namesById, ([value, label]) => ({value, label})),
    {value: NO_GROUP, label: translate('history.friendlies')},
  ];
}

export function useMatchHistoryViewModel(): MatchHistoryViewModel {
  const navigation = useAppNavigation();
  const lastAddedMatchId = useAppSelector(state => state.matchQueue.lastAddedMatchId);
  const [selectedFilters, setSelectedFilters] = useState<MatchFilters>({});
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(collapseWhitespace(searchText ?? '') || undefined);
  const filters = useMemo(() => ({...selectedFilters, search}), [selectedFilters, search]);

  return {
    profileId: useProfile().id,
    history: useMatchHistory(filters),
    filters,
    filterCount: Object.values(selectedFilters).filter(Boolean).length,
    groupOptions: useGroupOptions(),
    searchText,
    scrollResetKey: JSON.stringify([filters, lastAddedMatchId]),
    filterSheet: useSheet(),
    setSearchText,
    changeFilters: changes => setSelectedFilters({...selectedFilters, ...changes}),
    resetFilters() {
      setSelectedFilters({});
      setSearchText(null);
    },
    openMatch: useOpenMatch(),
    openMatchForm: () => navigation.navigate('MatchForm', {}),
  };
}

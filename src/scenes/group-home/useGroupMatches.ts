import type {DisplayedMatch} from '@tramline/domain';
import {useMemo} from 'react';
import {useGetGroupMatchesInfiniteQuery} from '@/data/endpoints/groups';
import {useAppSelector} from '@/data/hooks';
import {mergeQueue} from '@/data/match-queue/mergeQueue';
import {selectOwnEntries} from '@/data/match-queue/selectors';
import {usePagedList, type PagedList} from '../shared/usePagedList';

/** The group's matches from the server, with the user's queue applied. */
export function useGroupMatches(groupId: string): PagedList<DisplayedMatch> {
  const entries = useAppSelector(selectOwnEntries);
  const list = usePagedList(useGetGroupMatchesInfiniteQuery(groupId));
  const items = list.data;
  const isComplete = list.footer === null;
  const data = useMemo(
    () =>
      items && mergeQueue({items, isComplete}, entries, match => match.groupId === groupId).matches,
    [items, isComplete, entries, groupId],
  );
  return {...list, data};
}

import {api} from '@/data/api';
import {useAppDispatch} from '@/data/hooks';
import type {QueryState} from '../shared/useQueryState';

/** Pull to refresh for a screen whose cards and rows run queries of their own. It waits for `state`. */
export function useGroupRefresh(state: QueryState<unknown>): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(api.util.invalidateTags(['Group', 'Season', 'Court']));
    return state.refresh();
  };
}

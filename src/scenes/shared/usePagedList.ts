import type {Page} from '@tramline/domain';
import {useMemo} from 'react';
import type {PageFooterProps} from '@/components/PageFooter/PageFooter';
import {convertToRequestError} from '@/data/api';
import {translateError} from '@/i18n';
import {useLoadNextPage, type PagedQuery} from './useLoadNextPage';
import {useQueryState, type QueryResult, type QueryState} from './useQueryState';

interface InfiniteQueryResult<Item> extends QueryResult<{pages: Page<Item>[]}>, PagedQuery {
  isFetchNextPageError: boolean;
}

export interface PagedList<Item> extends QueryState<Item[]> {
  /** Null once the list is complete. */
  footer: PageFooterProps | null;
  loadNextPage: () => void;
}

/** `useQueryState` for an infinite query. The footer, not a toast, reports a failed later page. */
export function usePagedList<Item>(query: InfiniteQueryResult<Item>): PagedList<Item> {
  const {currentData, error, hasNextPage, isFetchNextPageError, fetchNextPage} = query;
  const items = useMemo(() => currentData?.pages.flatMap(page => page.items), [currentData]);
  const message =
    error && !query.isFetching ? translateError(convertToRequestError(error)) : undefined;
  return {
    ...useQueryState({
      ...query,
      currentData: items,
      error: isFetchNextPageError ? undefined : error,
    }),
    footer: hasNextPage ? {message, onRetry: fetchNextPage} : null,
    loadNextPage: useLoadNextPage(query),
  };
}

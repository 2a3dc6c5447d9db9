import {useEffect, useState} from 'react';

export interface PagedQuery {
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

/**
 * Returns a list's `onEndReached`. The list calls it only once, and RTK Query ignores
 * `fetchNextPage` during another fetch, so the request is kept until that fetch has ended.
 */
export function useLoadNextPage({
  error,
  isFetching,
  hasNextPage,
  fetchNextPage,
}: PagedQuery): () => void {
  const [isRequested, setIsRequested] = useState(false);
  useEffect(() => {
    if (isRequested && !isFetching) {
      setIsRequested(false);
      if (hasNextPage && !error) {
        fetchNextPage();
      }
    }
  }, [isRequested, isFetching, hasNextPage, error, fetchNextPage]);
  return () => setIsRequested(true);
}

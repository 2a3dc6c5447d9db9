import {useIsFocused} from '@react-navigation/native';
import {isAccessError, type RequestError} from '@tramline/domain';
import {useEffect, useEffectEvent} from 'react';
import {hideToast, showErrorToast} from '@/components/Toast/Toast';
import {convertToRequestError} from '@/data/api';
import {useIsOnline} from '@/data/hooks';
import {translateError} from '@/i18n';
import {useRefreshOnFocus, type RefreshableQuery} from './useRefreshOnFocus';

/** The part of an RTK Query hook's result that a scene needs. */
export interface QueryResult<Data> extends RefreshableQuery {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
}

export interface QueryState<Data> {
  data: Data | undefined;
  error: RequestError | undefined;
  refresh: () => Promise<unknown>;
}

/**
 * Prepares a query for `QueryContent`. It refetches when the user returns to the scene, and reports
 * a failure over cached content in a toast. `cachedData` shows until the query has a result.
 */
export function useQueryState<Data>(query: QueryResult<Data>, cachedData?: Data): QueryState<Data> {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const error = query.error && !query.isFetching ? convertToRequestError(query.error) : undefined;
  const data = error && isAccessError(error) ? undefined : (query.currentData ?? cachedData);
  // A skipped query has not started, and cannot be refetched.
  const refresh = async (): Promise<unknown> => query.startedTimeStamp && query.refetch();

  useRefreshOnFocus(query);

  const toastMessage = error && data && isFocused && isOnline ? translateError(error) : null;
  const showRetryToast = useEffectEvent((message: string) => showErrorToast(message, refresh));
  useEffect(() => {
    if (!toastMessage) {
      return undefined;
    }
    showRetryToast(toastMessage);
    return hideToast;
  }, [toastMessage]);

  return {data, error, refresh};
}

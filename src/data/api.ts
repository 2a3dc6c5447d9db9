import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {Page, RequestError} from '@tramline/domain';
import type {ApiRequest} from '@/services/apiTransport';
import type {ApiClient} from './session/apiClient';

export const ALL_TAGS = [
  'Profile',
  'Match',
  'Group',
  'Season',
  'Court',
  'Reservation',
  'Notification',
  'UnreadCount',
] as const;

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = async (request, {extra}) => {
  const {apiClient} = extra as {apiClient: ApiClient};
  const result = await apiClient.sendRequest(request);
  return result.error ? {error: result.error} : {data: result.data};
};

/**
 * Endpoints are injected by resource, from `endpoints/`. A query provides the tag of every resource
 * that its result is derived from, and a mutation invalidates the tags of those that it changes.
 */
export const api = createApi({
  baseQuery,
  tagTypes: ALL_TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every paged list. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

/** Anything other than a failed request that reaches a scene is a defect of the app. */
export function convertToRequestError(error: unknown): RequestError {
  const isRequestError =
    typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
  return isRequestError ? (error as RequestError) : {status: null, code: 'internal_error'};
}

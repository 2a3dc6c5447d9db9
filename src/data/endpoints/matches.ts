import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  type List,
  type Match,
  type MatchFilters,
  type MatchPage,
  type SelectablePlayer,
} from '@tramline/domain';
import {api, CURSOR_PAGINATION, type Cursor} from '../api';
import type {MatchWindow} from '../matchWindow';

const RECENT_MATCH_COUNT = 200;

export const matchesApi = api.injectEndpoints({
  endpoints: build => ({
    getMatch: build.query<Match, string>({
      query: matchId => ({path: `/matches/${matchId}`}),
      providesTags: ['Match', 'Profile', 'Group'],
    }),
    getMatchHistory: build.infiniteQuery<MatchPage, MatchFilters, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      // A small first page shows quickly; large later pages keep up with fast scrolling.
      query: ({queryArg: filters, pageParam: cursor}) => ({
        path: '/matches',
        query: {...filters, cursor, limit: cursor ? MAX_PAGE_SIZE : DEFAULT_PAGE_SIZE},
      }),
      providesTags: ['Match', 'Profile', 'Group'],
    }),
    getRecentMatches: build.query<MatchWindow, void>({
      async queryFn(_argument, _api, _options, sendRequest) {
        const items: Match[] = [];
        let cursor: Cursor = null;
        do {
          const result = await sendRequest({
            path: '/matches',
            query: {cursor, limit: MAX_PAGE_SIZE},
          });
          if (result.error) {
            return {error: result.error};
          }
          const page = result.data as MatchPage;
          items.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor && items.length < RECENT_MATCH_COUNT);
        return {data: {items, isComplete: cursor === null}};
      },
      providesTags: ['Match', 'Profile', 'Group'],
    }),
    getSelectablePlayers: build.query<List<SelectablePlayer>, void>({
      query: () => ({path: '/me/players'}),
      providesTags: ['Match', 'Group'],
    }),
  }),
});

export const {
  useGetMatchQuery,
  useGetMatchHistoryInfiniteQuery,
  useGetRecentMatchesQuery,
  useGetSelectablePlayersQuery,
} = matchesApi;

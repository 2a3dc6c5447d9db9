import {skipToken} from '@reduxjs/toolkit/query';
import type {FixtureSummary} from '@tramline/domain';
import {useGetFixtureQuery} from '@/data/endpoints/seasons';
import {useOfflineData} from '@/data/hooks';
import {useRefreshOnFocus} from './useRefreshOnFocus';

/** Without a connection, it knows only the user's own open fixtures. */
export function useFixtureSummary(fixtureId: string | null): FixtureSummary | undefined {
  const query = useGetFixtureQuery(fixtureId ?? skipToken);
  useRefreshOnFocus(query);
  const openFixtures = useOfflineData('getOpenFixtures')?.items;
  return query.currentData ?? openFixtures?.find(({id}) => id === fixtureId);
}

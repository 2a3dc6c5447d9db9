import {createSelector} from '@reduxjs/toolkit';
import type {OpenFixture, OwnDivision} from '@tramline/domain';
import {useAppSelector, useOfflineData} from './hooks';
import {selectWaitingEntries} from './match-queue/selectors';
import type {RootState} from './store';

/** The matches that will be a fixture's result once they reach the server. */
export const selectWaitingFixtureMatches = createSelector(selectWaitingEntries, entries =>
  entries
    .filter(({operation, match}) => operation === 'save' && match.fixtureId !== null)
    .map(entry => entry.match),
);

const selectOpenFixtures = createSelector(
  (state: RootState) => state.offlineCache.getOpenFixtures,
  selectWaitingFixtureMatches,
  (fixtures, waitingMatches) =>
    fixtures?.items.filter(({id}) => !waitingMatches.some(match => match.fixtureId === id)) ?? [],
);

/** Returns the user's fixtures that have no result, on the server or in the queue, in order of play. */
export function useOpenFixtures(): OpenFixture[] {
  return useAppSelector(selectOpenFixtures);
}

/** Returns the user's division in the group's active season. */
export function useOwnDivision(groupId: string): OwnDivision | null {
  const divisions = useOfflineData('getOwnDivisions')?.items;
  return divisions?.find(division => division.groupId === groupId) ?? null;
}

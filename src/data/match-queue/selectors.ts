import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../store';
import type {QueueEntry} from './matchQueueSlice';

/** Another account's entries are never shown or sent. */
export const selectOwnEntries = createSelector(
  (state: RootState) => state.matchQueue.entries,
  (state: RootState) => state.session.profileId,
  (entries, profileId) => entries.filter(entry => entry.match.createdBy === profileId),
);

export const selectWaitingEntries = createSelector(selectOwnEntries, entries =>
  entries.filter(entry => entry.status === 'waiting'),
);

export const selectRejectedEntries = createSelector(selectOwnEntries, entries =>
  entries.filter(entry => entry.status === 'rejected'),
);

export function selectEntry(state: RootState, matchId: string): QueueEntry | undefined {
  return selectOwnEntries(state).find(entry => entry.match.id === matchId);
}

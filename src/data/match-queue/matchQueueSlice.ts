import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Match, RequestError} from '@tramline/domain';
import {matchesApi} from '../endpoints/matches';
import {accountDeleted, sessionEnded, sessionStarted} from '../session/sessionSlice';

/** Longer than any list request that was already in flight when the entry synced. */
const SYNCED_ENTRY_RETENTION_MS = 60_000;

/** The intended state of one match. It belongs to the account in `match.createdBy`. */
export interface QueueEntry {
  operation: 'save' | 'delete';
  match: Match;
  allowDuplicate: boolean;
  /**
   * `writing` until the phone's storage has the entry, then `waiting` until the server answers.
   * A `synced` entry stays for a while, so that its match does not drop out of older cached lists.
   */
  status: 'writing' | 'waiting' | 'rejected' | 'synced';
  error?: RequestError;
  syncedAt?: number;
}

/** The fields that the server's answer changes. */
export type SyncOutcome = Pick<QueueEntry, 'status' | 'match' | 'error' | 'syncedAt'>;

interface MatchQueueState {
  /** Oldest first, and at most one for each match. */
  entries: QueueEntry[];
  lastAddedMatchId: string | null;
}

const initialState: MatchQueueState = {entries: [], lastAddedMatchId: null};

function findEntry(state: MatchQueueState, matchId: string): QueueEntry | undefined {
  return state.entries.find(entry => entry.match.id === matchId);
}

export const matchQueueSlice = createSlice({
  name: 'matchQueue',
  initialState,
  reducers: {
    entryUpserted(state, {payload: entry}: PayloadAction<QueueEntry>) {
      const index = state.entries.findIndex(({match}) => match.id === entry.match.id);
      state.entries[index === -1 ? state.entries.length : index] = entry;
      if (entry.operation === 'save' && entry.match.version === 1) {
        state.lastAddedMatchId = entry.match.id;
      }
    },
    entryWritten(state, {payload: matchId}: PayloadAction<string>) {
      const entry = findEntry(state, matchId);
      if (entry?.status === 'writing') {
        entry.status = 'waiting';
      }
    },
    entryAnswered(state, {payload}: PayloadAction<{sentEntry: QueueEntry; outcome: SyncOutcome}>) {
      const {operation, match} = payload.sentEntry;
      const entry = findEntry(state, match.id);
      // An entry that the user changed while it was being sent keeps waiting, and is sent next.
      if (entry?.operation === operation && entry.match.version === match.version) {
        Object.assign(entry, payload.outcome);
      }
    },
    entryDiscarded(state, {payload: matchId}: PayloadAction<string>) {
      state.entries = state.entries.filter(entry => entry.match.id !== matchId);
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionStarted, state => {
      // The app was closed between the write and its acknowledgement.
      for (const entry of state.entries.filter(({status}) => status === 'writing')) {
        entry.status = 'waiting';
      }
    });
    builder.addCase(sessionEnded, state => {
      state.entries = state.entries.filter(entry => entry.status !== 'synced');
    });
    builder.addCase(accountDeleted, (state, {payload: profileId}) => {
      state.entries = state.entries.filter(entry => entry.match.createdBy !== profileId);
    });
    builder.addMatcher(matchesApi.endpoints.getRecentMatches.matchFulfilled, (state, {meta}) => {
      const cutoff = meta.fulfilledTimeStamp - SYNCED_ENTRY_RETENTION_MS;
      state.entries = state.entries.filter(({syncedAt}) => !syncedAt || syncedAt > cutoff);
    });
  },
});

export const {entryUpserted, entryWritten, entryAnswered, entryDiscarded} = matchQueueSlice.actions;

export const syncInterrupted = createAction('matchQueue/syncInterrupted');

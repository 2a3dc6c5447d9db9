import type {Match, RequestError} from '@tramline/domain';
import type {AppThunk} from '../store';
import {entryDiscarded, entryUpserted, entryWritten, type QueueEntry} from './matchQueueSlice';
import {selectEntry, selectOwnEntries} from './selectors';

/** Above every arrival order of the server: an unsent match will arrive after all of those. */
export const MIN_LOCAL_ARRIVAL_ORDER = 2 ** 52;

/** A new match has no `version` and no `arrivalOrder`; an edit has those of the edited match. */
export type MatchToSave = Omit<Match, 'version' | 'arrivalOrder'> & Partial<Match>;

/** Resolves once the phone's storage has the entry. If it rejects, the queue is as it was before. */
function writeEntry(entry: Omit<QueueEntry, 'status'>): AppThunk<Promise<void>> {
  return async (dispatch, getState, {flushQueue}) => {
    const matchId = entry.match.id;
    const previousEntry = selectEntry(getState(), matchId);
    dispatch(entryUpserted({...entry, status: 'writing'}));
    try {
      await flushQueue();
    } catch {
      dispatch(previousEntry ? entryUpserted(previousEntry) : entryDiscarded(matchId));
      throw {status: null, code: 'storage'} satisfies RequestError;
    }
    dispatch(entryWritten(matchId));
  };
}

export function enqueueMatch(
  match: MatchToSave,
  {allowDuplicate = false} = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const queuedMatch = selectEntry(getState(), match.id)?.match;
    const queuedOrders = selectOwnEntries(getState()).map(entry => entry.match.arrivalOrder);
    const version = Math.max(match.version ?? 0, queuedMatch?.version ?? 0) + 1;
    const arrivalOrder =
      queuedMatch?.arrivalOrder ??
      match.arrivalOrder ??
      Math.max(MIN_LOCAL_ARRIVAL_ORDER, ...queuedOrders) + 1;
    return dispatch(
      writeEntry({operation: 'save', match: {...match, version, arrivalOrder}, allowDuplicate}),
    );
  };
}

export function enqueueDeletion(match: Match): AppThunk<Promise<void>> {
  return writeEntry({operation: 'delete', match, allowDuplicate: false});
}

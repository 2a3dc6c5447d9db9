import {
  convertToMatchInput,
  isRetryableError,
  isSameMatchInput,
  type Match,
  type RequestError,
} from '@tramline/domain';
import {api} from '../api';
import type {ApiClient} from '../session/apiClient';
import type {AppThunk} from '../store';
import {entryAnswered, syncInterrupted, type QueueEntry, type SyncOutcome} from './matchQueueSlice';
import {selectWaitingEntries} from './selectors';

interface SendResult {
  match: Match;
  error?: RequestError;
}

/** Safe to repeat, since the phone cannot know whether an unanswered request was applied. */
async function sendEntry(
  apiClient: ApiClient,
  {operation, match, allowDuplicate}: QueueEntry,
): Promise<SendResult> {
  const path = `/matches/${match.id}`;
  if (operation === 'delete') {
    const {error} = await apiClient.sendRequest({method: 'DELETE', path});
    return {match, error};
  }

  const body = {
    ...convertToMatchInput(match),
    id: match.id,
    version: match.version,
    allowDuplicate,
  };
  const posted = await apiClient.sendRequest<Match>({method: 'POST', path: '/matches', body});
  if (posted.error) {
    return {match, error: posted.error};
  }
  // A post leaves a stored match unchanged, so a stored match that differs needs the edit.
  if (
    posted.status === 201 ||
    (posted.data.version >= match.version &&
      isSameMatchInput(body, convertToMatchInput(posted.data)))
  ) {
    return {match: posted.data};
  }
  const edited = await apiClient.sendRequest<Match>({method: 'PUT', path, body});
  if (edited.error) {
    // After a conflict with another phone, the user's next save must exceed the stored version.
    return {
      match: {...match, version: Math.max(match.version, posted.data.version)},
      error: edited.error,
    };
  }
  return {match: edited.data};
}

/** Sends the waiting entries, oldest first, until none is left or the server cannot be reached. */
export function syncMatchQueue(): AppThunk<Promise<void>> {
  return (dispatch, getState, {apiClient, runSync}) =>
    runSync(async () => {
      const getNextEntry = (): QueueEntry | undefined => selectWaitingEntries(getState())[0];
      let answeredCount = 0;

      for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
        const {match, error} = await sendEntry(apiClient, entry);
        if (error && isRetryableError(error)) {
          dispatch(syncInterrupted());
          break;
        }
        const outcome: SyncOutcome = error
          ? {status: 'rejected', match, error}
          : {status: 'synced', match, syncedAt: Date.now()};
        dispatch(entryAnswered({sentEntry: entry, outcome}));
        answeredCount += 1;
      }

      if (answeredCount > 0) {
        // A rejection is often the first sign that a membership has changed.
        dispatch(api.util.invalidateTags(['Match', 'Group']));
      }
    });
}

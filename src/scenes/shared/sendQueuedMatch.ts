import {showErrorToast} from '@/components/Toast/Toast';
import {selectEntry} from '@/data/match-queue/selectors';
import {syncMatchQueue} from '@/data/match-queue/syncMatchQueue';
import type {AppThunk} from '@/data/store';
import {translate} from '@/i18n';

/** Syncs after a user's change, and says so if the phone is online and the change did not get through. */
export function sendQueuedMatch(matchId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(syncMatchQueue());
    const state = getState();
    if (state.api.config.online && selectEntry(state, matchId)?.status === 'waiting') {
      showErrorToast(translate('match.keptOnPhone'), () => dispatch(sendQueuedMatch(matchId)));
    }
  };
}

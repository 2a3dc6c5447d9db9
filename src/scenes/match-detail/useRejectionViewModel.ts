import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {useAppDispatch} from '@/data/hooks';
import {enqueueMatch} from '@/data/match-queue/enqueue';
import {entryDiscarded, type QueueEntry} from '@/data/match-queue/matchQueueSlice';
import {useAppNavigation} from '../routes';
import {sendQueuedMatch} from '../shared/sendQueuedMatch';
import {useSubmit} from '../shared/useSubmit';

interface RejectionViewModel {
  discardSheet: SheetController;
  discardEntry: () => Promise<void>;
  reopenForm: () => void;
  openDuplicate: (duplicateMatchId: string) => void;
  saveDuplicate: () => void;
}

export function useRejectionViewModel({match}: QueueEntry): RejectionViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const discardSheet = useSheet();

  async function saveDuplicate(): Promise<void> {
    await dispatch(enqueueMatch(match, {allowDuplicate: true}));
    dispatch(sendQueuedMatch(match.id));
  }

  return {
    discardSheet,
    async discardEntry() {
      await discardSheet.close();
      navigation.goBack();
      dispatch(entryDiscarded(match.id));
    },
    reopenForm: () => navigation.navigate('MatchForm', {editedMatch: match}),
    openDuplicate(duplicateMatchId) {
      navigation.setParams({matchId: duplicateMatchId});
      dispatch(entryDiscarded(match.id));
    },
    saveDuplicate: useSubmit(saveDuplicate).submit,
  };
}

import {
  canConfirmMatch,
  isAuthorOpponent,
  isOpenToDispute,
  type DisplayedMatch,
} from '@tramline/domain';
import {useState} from 'react';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useConfirmMatchMutation, useDisputeMatchMutation} from '@/data/endpoints/confirmation';
import {useActiveGroups, useIsOnline, useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {useSubmit, type Submission} from '../../shared/useSubmit';

interface ReviewViewModel {
  canConfirm: boolean;
  canDispute: boolean;
  /** Whether the user is the author of a disputed match. */
  canCorrect: boolean;
  isOnline: boolean;
  confirmation: Submission;
  dispute: Submission;
  disputeSheet: SheetController;
  reason: string;
  setReason: (reason: string) => void;
}

export function useReviewViewModel(match: DisplayedMatch): ReviewViewModel {
  const profileId = useProfile().id;
  const group = useActiveGroups().find(({id}) => id === match.groupId);
  const [confirmMatch] = useConfirmMatchMutation();
  const [disputeMatch] = useDisputeMatchMutation();
  const disputeSheet = useSheet();
  const [reason, setReason] = useState('');
  const shownVersion = {matchId: match.id, version: match.version};

  async function sendConfirmation(): Promise<void> {
    await confirmMatch(shownVersion).unwrap();
    showSuccessToast(translate('confirmation.confirmed'));
  }

  async function sendDispute(): Promise<void> {
    await disputeMatch({...shownVersion, reason}).unwrap();
    await disputeSheet.close();
    setReason('');
  }

  return {
    canConfirm: match.status === 'pending' && canConfirmMatch(match, profileId, group),
    canDispute: isAuthorOpponent(match, profileId) && isOpenToDispute(match, new Date()),
    canCorrect: match.status === 'disputed' && match.createdBy === profileId && !match.syncStatus,
    isOnline: useIsOnline(),
    confirmation: useSubmit(sendConfirmation),
    dispute: useSubmit(sendDispute),
    disputeSheet,
    reason,
    setReason,
  };
}

import type {DisplayedMatch, Match} from '@tramline/domain';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useAppDispatch, useProfile} from '@/data/hooks';
import {enqueueDeletion} from '@/data/match-queue/enqueue';
import {translate} from '@/i18n';
import {formatFullDate} from '@/i18n/dates';
import {describeMatch} from '@/i18n/matchText';
import {useServices} from '@/services/ServicesContext';
import {useAppNavigation, useRouteParams} from '../routes';
import {sendQueuedMatch} from '../shared/sendQueuedMatch';
import type {QueryState} from '../shared/useQueryState';
import {useSubmit, type Submission} from '../shared/useSubmit';
import {useMatch} from './useMatch';

export interface MatchDetailViewModel {
  profileId: string;
  matchState: QueryState<DisplayedMatch>;
  deleteSheet: SheetController;
  deletion: Submission<[Match]>;
  shareMatch: (match: Match) => void;
  editMatch: (match: Match) => void;
  startRematch: (match: Match) => void;
  goBack: () => void;
}

export function useMatchDetailViewModel(): MatchDetailViewModel {
  const {matchId} = useRouteParams<'MatchDetail'>();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const {sharing} = useServices();
  const deleteSheet = useSheet();

  async function deleteMatch(match: Match): Promise<void> {
    await deleteSheet.close();
    await dispatch(enqueueDeletion(match));
    navigation.goBack();
    showSuccessToast(translate('matchDetail.deleted'));
    dispatch(sendQueuedMatch(match.id));
  }

  function shareMatch(match: Match): Promise<void> {
    const lines = [
      describeMatch(match, match.winnerSide),
      formatFullDate(match.playedOn),
      `tramline://match/${match.id}`,
    ];
    return sharing.shareText(lines.join('\n'));
  }

  return {
    profileId: useProfile().id,
    matchState: useMatch(matchId),
    deleteSheet,
    deletion: useSubmit(deleteMatch),
    shareMatch: useSubmit(shareMatch).submit,
    editMatch: editedMatch => navigation.navigate('MatchForm', {editedMatch}),
    startRematch: ({format, scoring, groupId, players}) =>
      navigation.navigate('MatchForm', {template: {format, scoring, groupId, players}}),
    goBack: navigation.goBack,
  };
}

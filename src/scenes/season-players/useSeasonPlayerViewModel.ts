import type {Season} from '@tramline/domain';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useGetSeasonQuery, useWithdrawPlayerMutation} from '@/data/endpoints/seasons';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {useAppNavigation, useRouteParams} from '../routes';
import {useQueryState, type QueryState} from '../shared/useQueryState';
import {useSubmit, type Submission} from '../shared/useSubmit';

export interface SeasonPlayerViewModel {
  seasonState: QueryState<Season>;
  profileId: string;
  isOnline: boolean;
  withdrawalSheet: SheetController;
  withdrawal: Submission;
  goBack: () => void;
}

export function useSeasonPlayerViewModel(): SeasonPlayerViewModel {
  const {seasonId, profileId} = useRouteParams<'SeasonPlayer'>();
  const withdrawalSheet = useSheet();
  const [withdrawPlayer] = useWithdrawPlayerMutation();

  async function sendWithdrawal(): Promise<void> {
    await withdrawPlayer({seasonId, profileId}).unwrap();
    await withdrawalSheet.close();
    showSuccessToast(translate('barrage.withdrawal.done'));
  }

  return {
    seasonState: useQueryState(useGetSeasonQuery(seasonId)),
    profileId,
    isOnline: useIsOnline(),
    withdrawalSheet,
    withdrawal: useSubmit(sendWithdrawal),
    goBack: useAppNavigation().goBack,
  };
}

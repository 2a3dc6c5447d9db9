import type {RequestError, SeasonSummary} from '@tramline/domain';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {showSuccessToast} from '@/components/Toast/Toast';
import {useChangeSeasonEndMutation} from '@/data/endpoints/seasons';
import {useIsOnline} from '@/data/hooks';
import {translate} from '@/i18n';
import {useGroupSeasons, type GroupSeasons} from '../barrage/useGroupSeasons';
import {useIsOrganiser} from '../barrage/useIsOrganiser';
import {useAppNavigation, useRouteParams} from '../routes';
import type {QueryState} from '../shared/useQueryState';
import {useSubmit} from '../shared/useSubmit';

const FORBIDDEN: RequestError = {status: 403, code: 'forbidden'};

export interface ManageSeasonsViewModel {
  seasonsState: QueryState<GroupSeasons>;
  closedSeasons: SeasonSummary[];
  hasDrafts: boolean;
  isOnline: boolean;
  endDateSheet: SheetController;
  changeEndDate: (seasonId: string, endsOn: string) => void;
  openBarrage: (seasonId: string) => void;
  openPlayers: (seasonId: string) => void;
  openCloseSeason: (seasonId: string) => void;
  openSeasonForm: () => void;
  goBack: () => void;
}

export function useManageSeasonsViewModel(): ManageSeasonsViewModel {
  const {groupId} = useRouteParams<'ManageSeasons'>();
  const navigation = useAppNavigation();
  const isOrganiser = useIsOrganiser(groupId);
  const seasonsState = useGroupSeasons(groupId);
  const summaries = seasonsState.data?.summaries ?? [];
  const endDateSheet = useSheet();
  const [changeSeasonEnd] = useChangeSeasonEndMutation();

  async function sendEndDate(seasonId: string, endsOn: string): Promise<void> {
    // A toast that is shown over the closing sheet would disappear with it.
    await endDateSheet.close();
    await changeSeasonEnd({seasonId, endsOn}).unwrap();
    showSuccessToast(translate('barrage.manage.endDateChanged'));
  }

  return {
    // Any member can read the seasons, so the server does not report a revoked permission here.
    seasonsState: isOrganiser ? seasonsState : {...seasonsState, data: undefined, error: FORBIDDEN},
    closedSeasons: summaries.filter(({status}) => status === 'closed'),
    hasDrafts: summaries.some(({status}) => status === 'draft'),
    isOnline: useIsOnline(),
    endDateSheet,
    changeEndDate: useSubmit(sendEndDate).submit,
    openBarrage: seasonId => navigation.navigate('Barrage', {groupId, seasonId}, {pop: true}),
    openPlayers: seasonId => navigation.navigate('SeasonPlayers', {seasonId}),
    openCloseSeason: seasonId => navigation.navigate('CloseSeason', {seasonId}),
    openSeasonForm: () => navigation.navigate('SeasonForm', {groupId}),
    goBack: navigation.goBack,
  };
}

import {findPlayerDivision, type Division, type OpenFixture, type Season} from '@tramline/domain';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {useGetOpenFixturesQuery} from '@/data/endpoints/seasons';
import {useIsOnline, useProfile} from '@/data/hooks';
import {useOpenFixtures} from '@/data/seasonHooks';
import {useServices} from '@/services/ServicesContext';
import {useAppNavigation, useRouteParams} from '../routes';
import type {QueryState} from '../shared/useQueryState';
import {useRefreshOnFocus} from '../shared/useRefreshOnFocus';
import {useSubmit} from '../shared/useSubmit';
import {formatStandings} from './standings/formatStandings';
import {useGroupSeasons, type GroupSeasons} from './useGroupSeasons';
import {useIsOrganiser} from './useIsOrganiser';

export interface BarrageViewModel {
  seasonsState: QueryState<GroupSeasons>;
  /** The division on screen. Undefined until a season has loaded. */
  division: Division | undefined;
  ownDivisionRank: number | undefined;
  /** The user's open fixtures from the phone's storage, when the season cannot be loaded offline. */
  offlineFixtures: OpenFixture[];
  isOrganiser: boolean;
  shareSheet: SheetController;
  selectSeason: (seasonId: string) => void;
  selectDivision: (divisionRank: number) => void;
  requestShare: (season: Season) => void;
  shareStandings: (season: Season, divisions: Division[]) => void;
  openSeasonForm: () => void;
  openManageSeasons: () => void;
  goBack: () => void;
}

export function useBarrageViewModel(): BarrageViewModel {
  const {groupId, seasonId, divisionRank} = useRouteParams<'Barrage'>();
  const navigation = useAppNavigation();
  const profileId = useProfile().id;
  const isOnline = useIsOnline();
  const {sharing} = useServices();
  const shareSheet = useSheet();
  const seasonsState = useGroupSeasons(groupId, seasonId);
  // The match form and the booking sheet look a fixture up in this query's result.
  useRefreshOnFocus(useGetOpenFixturesQuery());
  const openFixtures = useOpenFixtures().filter(fixture => fixture.groupId === groupId);

  const season = seasonsState.data?.season;
  const ownDivisionRank = season ? findPlayerDivision(season, profileId)?.rank : undefined;

  const {submit: shareStandings} = useSubmit(
    async (sharedSeason: Season, divisions: Division[]) => {
      await shareSheet.close();
      await sharing.shareText(formatStandings(sharedSeason, divisions));
    },
  );

  return {
    seasonsState,
    division: season?.divisions[(divisionRank ?? ownDivisionRank ?? 1) - 1],
    ownDivisionRank,
    offlineFixtures: isOnline || seasonsState.data ? [] : openFixtures,
    isOrganiser: useIsOrganiser(groupId),
    shareSheet,
    selectSeason: id => navigation.setParams({seasonId: id, divisionRank: undefined}),
    selectDivision: rank => navigation.setParams({seasonId: season?.id, divisionRank: rank}),
    requestShare: sharedSeason =>
      sharedSeason.divisionCount > 1
        ? shareSheet.open()
        : shareStandings(sharedSeason, sharedSeason.divisions),
    shareStandings,
    openSeasonForm: () => navigation.navigate('SeasonForm', {groupId}),
    openManageSeasons: () => navigation.navigate('ManageSeasons', {groupId}, {pop: true}),
    goBack: navigation.goBack,
  };
}

import Trophy from 'lucide-react-native/icons/trophy';
import {useGetOpenFixturesQuery, useGetOwnDivisionsQuery} from '@/data/endpoints/seasons';
import {useOfflineData} from '@/data/hooks';
import {useOpenFixtures} from '@/data/seasonHooks';
import {translate} from '@/i18n';
import {formatDivision, formatDivisionPosition, formatOpenCount} from '@/i18n/seasonText';
import {useAppNavigation} from '../../routes';
import {useRefreshOnFocus} from '../../shared/useRefreshOnFocus';
import type {Shortcut} from './types';

/** A player in several barrages gets the one that ends first among those with fixtures to play. */
export function useDivisionShortcut(): Shortcut | null {
  useRefreshOnFocus(useGetOwnDivisionsQuery());
  useRefreshOnFocus(useGetOpenFixturesQuery());
  const navigation = useAppNavigation();
  const openFixtures = useOpenFixtures();
  const divisions = useOfflineData('getOwnDivisions')?.items ?? [];
  const division =
    divisions.find(({seasonId}) => seasonId === openFixtures[0]?.seasonId) ?? divisions[0];
  if (!division) {
    return null;
  }

  const {groupId, seasonId, rank, standingRank} = division;
  const position = standingRank ? formatDivisionPosition(standingRank, rank) : formatDivision(rank);
  const openCount = openFixtures.filter(fixture => fixture.seasonId === seasonId).length;
  return {
    icon: Trophy,
    tone: 'primary',
    title: translate('barrage.myDivision'),
    subtitle: `${position} · ${formatOpenCount(openCount)}`,
    onPress: () => navigation.navigate('Barrage', {groupId, seasonId}),
  };
}

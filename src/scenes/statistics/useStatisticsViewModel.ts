import type {Player, Statistics} from '@tramline/domain';
import {useGetStatisticsQuery} from '@/data/endpoints/statistics';
import {useAppNavigation} from '../routes';
import {useQueryState, type QueryState} from '../shared/useQueryState';

interface StatisticsViewModel {
  statisticsState: QueryState<Statistics>;
  openHeadToHead: (opponent: Player) => void;
  openMatchForm: () => void;
}

export function useStatisticsViewModel(): StatisticsViewModel {
  const navigation = useAppNavigation();
  return {
    statisticsState: useQueryState(useGetStatisticsQuery()),
    openHeadToHead: opponent => navigation.navigate('HeadToHead', {opponent}),
    openMatchForm: () => navigation.navigate('MatchForm', {}),
  };
}

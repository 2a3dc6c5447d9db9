import {includesName, listPlayerProgress, type PlayerProgress, type Season} from '@tramline/domain';
import {useMemo, useState} from 'react';
import {useGetSeasonQuery} from '@/data/endpoints/seasons';
import {useAppNavigation, useRouteParams} from '../routes';
import {useQueryState, type QueryState} from '../shared/useQueryState';

interface SeasonPlayersViewModel {
  seasonState: QueryState<Season>;
  /** The players whose name has the search text. */
  players: PlayerProgress[];
  search: string;
  setSearch: (search: string) => void;
  goBack: () => void;
}

export function useSeasonPlayersViewModel(): SeasonPlayersViewModel {
  const {seasonId} = useRouteParams<'SeasonPlayers'>();
  const seasonState = useQueryState(useGetSeasonQuery(seasonId));
  const [search, setSearch] = useState('');
  const season = seasonState.data;
  const allPlayers = useMemo(() => (season ? listPlayerProgress(season) : []), [season]);

  return {
    seasonState,
    players: allPlayers.filter(({player}) => includesName(player.displayName, search)),
    search,
    setSearch,
    goBack: useAppNavigation().goBack,
  };
}

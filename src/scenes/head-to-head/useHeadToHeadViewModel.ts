import {
  createMatchPlayer,
  getPlayerKey,
  type HeadToHead,
  type Player,
  type RegisteredPlayer,
} from '@tramline/domain';
import {useMemo} from 'react';
import {useGetStatisticsQuery} from '@/data/endpoints/statistics';
import {useOwnPlayer} from '@/data/hooks';
import {usePlayerLink} from '../player-detail/usePlayerLink';
import {useAppNavigation, useRouteParams} from '../routes';
import {useMatchHistory, type MatchHistoryState} from '../shared/useMatchHistory';
import {useOpenMatch} from '../shared/useOpenMatch';

interface HeadToHeadViewModel {
  ownPlayer: RegisteredPlayer;
  opponent: Player;
  /** Absent until the statistics have loaded, and without a confirmed match. */
  headToHead?: HeadToHead;
  history: MatchHistoryState;
  openOpponent?: () => void;
  openMatch: (matchId: string) => void;
  openMatchForm: () => void;
  goBack: () => void;
}

export function useHeadToHeadViewModel(): HeadToHeadViewModel {
  const navigation = useAppNavigation();
  const {opponent} = useRouteParams<'HeadToHead'>();
  const opponentKey = getPlayerKey(opponent);
  const history = useMatchHistory(useMemo(() => ({opponentKey}), [opponentKey]));
  const statisticsQuery = useGetStatisticsQuery();
  const getPlayerLink = usePlayerLink();

  return {
    ownPlayer: useOwnPlayer(),
    opponent,
    headToHead: statisticsQuery.data?.headToHeads.find(
      headToHead => getPlayerKey(headToHead.opponent) === opponentKey,
    ),
    history: {
      ...history,
      refresh: () => Promise.all([history.refresh(), statisticsQuery.refetch()]),
    },
    openOpponent: getPlayerLink(opponent),
    openMatch: useOpenMatch(),
    openMatchForm() {
      const players = [createMatchPlayer(2, opponent)];
      navigation.navigate('MatchForm', {template: {format: 'singles', groupId: null, players}});
    },
    goBack: navigation.goBack,
  };
}

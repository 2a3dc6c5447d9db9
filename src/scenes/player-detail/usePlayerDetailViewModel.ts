import {
  buildWinLoss,
  createMatchPlayer,
  type HeadToHead,
  type Player,
  type PlayerDetail,
  type RegisteredPlayer,
} from '@tramline/domain';
import {useGetPlayerDetailQuery} from '@/data/endpoints/statistics';
import {useOwnPlayer} from '@/data/hooks';
import {useAppNavigation, useRouteParams} from '../routes';
import {useOpenMatch} from '../shared/useOpenMatch';
import {useQueryState, type QueryState} from '../shared/useQueryState';

interface PlayerDetailViewModel {
  ownPlayer: RegisteredPlayer;
  playerState: QueryState<PlayerDetail>;
  /** The user's results against the player; null on the user's own page. */
  ownHeadToHead: HeadToHead | null;
  openHeadToHead: (opponent: Player) => void;
  openMatch: (matchId: string) => void;
  openMatchForm: () => void;
  goBack: () => void;
}

function buildOwnHeadToHead({
  profileId,
  displayName,
  photoKey,
  level,
  headToHead,
}: PlayerDetail): HeadToHead {
  return {
    opponent: {profileId, displayName, photoKey, level},
    ...buildWinLoss(headToHead.losses, headToHead.wins),
  };
}

export function usePlayerDetailViewModel(): PlayerDetailViewModel {
  const navigation = useAppNavigation();
  const {groupId, profileId} = useRouteParams<'PlayerDetail'>();
  const ownPlayer = useOwnPlayer();
  const playerState = useQueryState(useGetPlayerDetailQuery({groupId, profileId}));
  const isOwnPage = profileId === ownPlayer.profileId;
  const ownHeadToHead =
    playerState.data && !isOwnPage ? buildOwnHeadToHead(playerState.data) : null;

  return {
    ownPlayer,
    playerState,
    ownHeadToHead,
    openHeadToHead: opponent => navigation.navigate('HeadToHead', {opponent}),
    openMatch: useOpenMatch(),
    openMatchForm() {
      const players = ownHeadToHead ? [createMatchPlayer(2, ownHeadToHead.opponent)] : [];
      navigation.navigate('MatchForm', {template: {format: 'singles', groupId, players}});
    },
    goBack: navigation.goBack,
  };
}

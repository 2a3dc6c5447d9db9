import {
  createMatchPlayer,
  getPlayerKey,
  listPlayersToVerify,
  listProfileIds,
  type Group,
  type Match,
  type MatchFormat,
  type MatchPlayer,
  type Player,
  type RegisteredPlayer,
} from '@tramline/domain';
import {useState} from 'react';
import {useActiveGroups, useOwnPlayer} from '@/data/hooks';
import {translate} from '@/i18n';
import type {MatchTemplate} from '../../routes';
import {createLineup, getPositionSide, POSITIONS, type Lineup, type Position} from './lineup';
import {createGuest, usePlayerDirectory, type PlayerDirectory} from './usePlayerDirectory';

interface LineupState {
  format: MatchFormat;
  groupId: string | null;
  lineup: Lineup;
}

export interface LineupEntry extends LineupState {
  ownPlayer: RegisteredPlayer;
  groups: Group[];
  directory: PlayerDirectory;
  /** The user and the players of the filled positions. */
  players: MatchPlayer[];
  emptyPositions: Position[];
  /** About players outside the chosen group, and about empty positions. */
  messages: {invalid: string[]; missing: string[]};
  hasChanges: boolean;
  setFormat: (format: MatchFormat) => void;
  setGroupId: (groupId: string | null) => void;
  setPlayer: (position: Position, player: Player) => void;
}

/** `storedMatch` is the match under edit, if the server has accepted it. */
export function useLineupEntry(template: MatchTemplate, storedMatch: Match | null): LineupEntry {
  const ownPlayer = useOwnPlayer();
  const groups = useActiveGroups();
  const directory = usePlayerDirectory();
  const [initialState] = useState<LineupState>({
    format: template.format,
    groupId: template.groupId,
    lineup: createLineup(template.players, ownPlayer.profileId),
  });
  const [state, setState] = useState(initialState);

  const listSharedGroupIds = (profileId: string): string[] =>
    directory.playersByKey.get(profileId)?.groupIds ?? [];

  function listOtherPlayers(lineup: Lineup): MatchPlayer[] {
    return POSITIONS[state.format].flatMap(position => {
      const player = lineup[position];
      return player ? createMatchPlayer(getPositionSide(position), player) : [];
    });
  }

  function isEligible(player: Player, groupId: string | null): boolean {
    const profileIds = listPlayersToVerify(
      {groupId, players: [createMatchPlayer(2, player)]},
      storedMatch,
    );
    return profileIds
      .map(listSharedGroupIds)
      .every(groupIds => (groupId ? groupIds.includes(groupId) : groupIds.length > 0));
  }

  /** Without a group, a player who no longer shares one with the user can only be a guest. */
  function setGroupId(groupId: string | null): void {
    const positions = Object.entries(state.lineup).map(([position, player]) => {
      const becomesGuest = player && groupId === null && !isEligible(player, null);
      return [position, becomesGuest ? createGuest(player.displayName) : player];
    });
    setState({...state, groupId, lineup: Object.fromEntries(positions)});
  }

  /** Picking someone from another group moves the match to a group that all its players share. */
  function setPlayer(position: Position, player: Player): void {
    const otherPositions = Object.entries(state.lineup).filter(
      ([, other]) => other && getPlayerKey(other) !== getPlayerKey(player),
    );
    const lineup = {...Object.fromEntries(otherPositions), [position]: player};
    const profileIds = listProfileIds(listOtherPlayers(lineup));
    const sharedGroup = groups.find(({id}) =>
      profileIds.every(profileId => listSharedGroupIds(profileId).includes(id)),
    );
    setState({
      ...state,
      lineup,
      groupId: isEligible(player, state.groupId) ? state.groupId : (sharedGroup?.id ?? null),
    });
  }

  const otherPlayers = listOtherPlayers(state.lineup);
  const group = groups.find(({id}) => id === state.groupId);
  const emptyPositions = POSITIONS[state.format].filter(position => !state.lineup[position]);
  const nonMembers = group ? otherPlayers.filter(player => !isEligible(player, group.id)) : [];

  return {
    ...state,
    ownPlayer,
    groups,
    directory,
    players: [createMatchPlayer(1, ownPlayer), ...otherPlayers],
    emptyPositions,
    messages: {
      invalid: nonMembers.map(player =>
        translate('matchForm.notInGroup', {name: player.displayName, group: group?.name}),
      ),
      missing: emptyPositions.map(position => translate(`matchForm.positions.${position}.missing`)),
    },
    hasChanges: state !== initialState,
    setFormat: format => setState({...state, format}),
    setGroupId,
    setPlayer,
  };
}

import type {Group, RegisteredPlayer} from '@tramline/domain';
import {useAppSelector} from '@/data/hooks';
import {useAppNavigation} from '../routes';

interface GroupNavigation {
  openPlayer: (player: RegisteredPlayer) => void;
  openMatchForm: () => void;
  openManageGroup: () => void;
  openManageMembers: () => void;
  openSettings: () => void;
}

export function useGroupNavigation(group: Group): GroupNavigation {
  const {navigate} = useAppNavigation();
  const {format} = useAppSelector(state => state.preferences.matchDefaults);
  const groupId = group.id;

  return {
    openPlayer: ({profileId}) => navigate('PlayerDetail', {groupId, profileId}),
    openMatchForm: () => navigate('MatchForm', {template: {groupId, format, players: []}}),
    openManageGroup: () => navigate('ManageGroup', {groupId}),
    openManageMembers: () => navigate('ManageMembers', {groupId}),
    openSettings: () => navigate('GroupForm', {editedGroup: group}),
  };
}

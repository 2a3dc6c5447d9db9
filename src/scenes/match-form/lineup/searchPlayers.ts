import {
  getPlayerKey,
  guestNameSchema,
  includesName,
  type Player,
  type SelectablePlayer,
} from '@tramline/domain';
import {translate} from '@/i18n';
import type {LineupEntry} from './useLineupEntry';
import {createGuest} from './usePlayerDirectory';

/** The sheet is not virtualised; in a larger club, typing narrows the list. */
const MAX_SECTION_LENGTH = 25;

interface PlayerSection {
  title: string;
  players: SelectablePlayer[];
  hiddenCount: number;
}

interface PlayerSearchResult {
  sections: PlayerSection[];
  /** The typed name as a guest, unless that guest is already listed or playing. */
  newGuest: Player | null;
}

export function searchPlayers(entry: LineupEntry, searchText: string): PlayerSearchResult {
  const {playersByKey} = entry.directory;
  const chosenKeys = entry.players.map(getPlayerKey);
  const group = entry.groups.find(({id}) => id === entry.groupId);
  const players = [...playersByKey.values()].filter(
    player =>
      !chosenKeys.includes(getPlayerKey(player)) && includesName(player.displayName, searchText),
  );
  const isInGroup = (player: SelectablePlayer): boolean =>
    !!group && player.groupIds.includes(group.id);

  const sections = [
    {title: group?.name ?? '', players: players.filter(isInGroup)},
    {
      title: translate(group ? 'matchForm.otherGroups' : 'matchForm.yourGroups'),
      players: players.filter(player => player.profileId && !isInGroup(player)),
    },
    {title: translate('matchForm.guests'), players: players.filter(player => !player.profileId)},
  ];

  const guestName = guestNameSchema.safeParse(searchText).data;
  const guest = guestName ? createGuest(guestName) : null;
  const isNewGuest =
    guest && !playersByKey.has(getPlayerKey(guest)) && !chosenKeys.includes(getPlayerKey(guest));

  return {
    sections: sections
      .filter(section => section.players.length > 0)
      .map(section => ({
        title: section.title,
        players: section.players.slice(0, MAX_SECTION_LENGTH),
        hiddenCount: Math.max(0, section.players.length - MAX_SECTION_LENGTH),
      })),
    newGuest: isNewGuest ? guest : null,
  };
}

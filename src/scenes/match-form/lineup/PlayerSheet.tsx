import {getPlayerKey, MAX_NAME_LENGTH, type Player} from '@tramline/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {Badge} from '@/components/Badge/Badge';
import {Field} from '@/components/Field/Field';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {Sheet} from '@/components/Sheet/Sheet';
import type {SheetController} from '@/components/Sheet/useSheet';
import {Text} from '@/components/Text/Text';
import {SearchField} from '@/components/TextField/SearchField';
import {translate} from '@/i18n';
import {formatLevel} from '@/i18n/numbers';
import type {Position} from './lineup';
import {searchPlayers} from './searchPlayers';
import type {LineupEntry} from './useLineupEntry';

interface PlayerResultsProps {
  entry: LineupEntry;
  searchText: string;
  onPick: (player: Player) => void;
}

function PlayerResults({entry, searchText, onPick}: PlayerResultsProps): ReactNode {
  const {sections, newGuest} = searchPlayers(entry, searchText);
  return (
    <>
      {sections.map(({title, players, hiddenCount}) => (
        <Field
          key={title}
          label={title}
          hint={
            hiddenCount > 0 ? translate('matchForm.morePlayers', {count: hiddenCount}) : undefined
          }>
          <ListGroup>
            {players.map(player => (
              <ListRow
                key={getPlayerKey(player)}
                leading={<Avatar player={player} />}
                title={player.displayName}
                subtitle={translate('matchForm.playedCount', {count: player.matchCount})}
                trailing={player.level !== null && <Badge label={formatLevel(player.level)} />}
                onPress={() => onPick(player)}
              />
            ))}
          </ListGroup>
        </Field>
      ))}
      {newGuest && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon={UserPlus} tone="primary" />}
            title={translate('matchForm.addGuest', {name: newGuest.displayName})}
            subtitle={translate('matchForm.guestHint')}
            onPress={() => onPick(newGuest)}
          />
        </ListGroup>
      )}
      {!newGuest && sections.length === 0 && (
        <Text color="textMuted" isCentered>
          {translate('matchForm.typeGuestName')}
        </Text>
      )}
    </>
  );
}

export function PlayerSheet({
  entry,
  controller,
}: {
  entry: LineupEntry;
  controller: SheetController<Position>;
}): ReactNode {
  const [searchText, setSearchText] = useState('');
  const position = controller.payload ?? 'opponent';

  async function pickPlayer(player: Player): Promise<void> {
    await controller.close();
    entry.setPlayer(position, player);
    setSearchText('');
  }

  return (
    <Sheet
      isTall
      controller={controller}
      title={translate(`matchForm.positions.${position}.choose`)}
      toolbar={
        <SearchField
          label={translate('matchForm.searchPlayers')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      }>
      <PlayerResults entry={entry} searchText={searchText} onPick={pickPlayer} />
    </Sheet>
  );
}

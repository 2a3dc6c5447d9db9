import {includesName} from '@tramline/domain';
import {useState, type ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {Button} from '@/components/Button/Button';
import {CheckboxRow} from '@/components/CheckboxRow/CheckboxRow';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {Sheet} from '@/components/Sheet/Sheet';
import type {SheetHandle} from '@/components/Sheet/useSheet';
import {SearchField} from '@/components/TextField/SearchField';
import {translate} from '@/i18n';
import {describePlayer} from '@/i18n/matchText';
import {NoPlayerFound} from '../season-players/NoPlayerFound';
import type {Assignment} from './useAssignment';

interface PlayerChooserSheetProps {
  assignment: Assignment;
  controller: SheetHandle;
}

export function PlayerChooserSheet({assignment, controller}: PlayerChooserSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const {setPlayerIds, unassignedIds} = assignment;
  const playerIds = assignment.divisions.flat();
  const members = assignment.members.filter(member => includesName(member.displayName, search));
  const playerCount = translate('barrage.playerCount', {count: playerIds.length});

  function setPlaying(profileId: string, isPlaying: boolean): void {
    setPlayerIds(isPlaying ? [...playerIds, profileId] : playerIds.filter(id => id !== profileId));
  }

  return (
    <Sheet
      isTall
      controller={controller}
      title={translate('seasonForm.choosePlayers')}
      action={
        unassignedIds.length > 0
          ? {
              label: translate('seasonForm.selectAll'),
              onPress: () => setPlayerIds([...playerIds, ...unassignedIds]),
            }
          : {label: translate('seasonForm.selectNone'), onPress: () => setPlayerIds([])}
      }
      toolbar={
        <SearchField
          label={translate('barrage.manage.searchPlayers')}
          value={search}
          onChangeText={setSearch}
        />
      }
      footer={
        <Button
          label={translate('seasonForm.doneWithCount', {players: playerCount})}
          onPress={controller.close}
        />
      }>
      {members.length === 0 && <NoPlayerFound onClear={() => setSearch('')} />}
      <ListGroup>
        {members.map(member => (
          <CheckboxRow
            key={member.profileId}
            leading={<Avatar player={member} />}
            title={member.displayName}
            subtitle={describePlayer(member)}
            isChecked={playerIds.includes(member.profileId)}
            onChange={isChecked => setPlaying(member.profileId, isChecked)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

import {includesName, MAX_LINKED_PLAYER_COUNT, type RegisteredPlayer} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {CheckboxRow} from '@/components/CheckboxRow/CheckboxRow';
import {ErrorState} from '@/components/EmptyState/ErrorState';
import {Field} from '@/components/Field/Field';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListSkeleton} from '@/components/Skeleton/Skeleton';
import {Text} from '@/components/Text/Text';
import {useGetMembersQuery} from '@/data/endpoints/groups';
import {useProfile} from '@/data/hooks';
import {translate} from '@/i18n';
import {describePlayer} from '@/i18n/matchText';
import {useQueryState} from '../../shared/useQueryState';
import type {BookingDraft} from './useBookingDraft';
import type {BookingStepProps} from './useBookingViewModel';

/** A sheet's content is not virtualised; the search reaches the other members. */
const MAX_ROW_COUNT = 30;

function PlayerOption({player, draft}: {player: RegisteredPlayer; draft: BookingDraft}): ReactNode {
  const isLinked = draft.players.some(({profileId}) => profileId === player.profileId);
  return (
    <CheckboxRow
      leading={<Avatar player={player} />}
      title={player.displayName}
      subtitle={describePlayer(player)}
      isChecked={isLinked}
      isDisabled={!isLinked && draft.players.length >= MAX_LINKED_PLAYER_COUNT}
      onChange={() => draft.togglePlayer(player)}
    />
  );
}

export function PlayersStep({booking, draft}: BookingStepProps): ReactNode {
  const profileId = useProfile().id;
  const {data, error, refresh} = useQueryState(useGetMembersQuery(booking.group.id));

  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={refresh} onBack={() => draft.showStep('summary')} />
    ) : (
      <ListSkeleton />
    );
  }

  const members = data.items.filter(
    member => member.profileId !== profileId && includesName(member.displayName, draft.searchText),
  );
  const hiddenCount = members.length - MAX_ROW_COUNT;
  return (
    <Field
      label={translate('agenda.chosenCount', {
        chosen: draft.players.length,
        max: MAX_LINKED_PLAYER_COUNT,
      })}
      hint={hiddenCount > 0 ? translate('matchForm.morePlayers', {count: hiddenCount}) : undefined}>
      <ListGroup>
        {members.slice(0, MAX_ROW_COUNT).map(member => (
          <PlayerOption key={member.profileId} player={member} draft={draft} />
        ))}
      </ListGroup>
      {members.length === 0 && <Text color="textMuted">{translate('agenda.noMembers')}</Text>}
    </Field>
  );
}

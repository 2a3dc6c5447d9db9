import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {translate} from '@/i18n';
import {describeGroupOffset} from '@/i18n/groupTime';
import {describePlayer} from '@/i18n/matchText';
import {getReservationKind} from './reservationPhase';
import type {ReservationSectionProps} from './useReservationDetailViewModel';

export function ReservationFacts({reservation, viewModel}: ReservationSectionProps): ReactNode {
  const {groupId, bookedBy} = reservation;
  const {isMember} = viewModel;
  const bookerRole = translate(`agenda.bookerRole.${getReservationKind(reservation)}`);

  return (
    <>
      <ListGroup>
        {[bookedBy, ...reservation.players].map(player => (
          <ListRow
            key={player.profileId}
            leading={<Avatar player={player} size={44} />}
            title={player.displayName}
            subtitle={player === bookedBy ? bookerRole : describePlayer(player)}
            onPress={
              isMember && player.level !== null
                ? () => viewModel.openPlayer(groupId, player.profileId)
                : undefined
            }
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={CalendarDays} />}
          title={reservation.groupName}
          subtitle={describeGroupOffset(reservation.startsAt) ?? translate('agenda.groupAgenda')}
          onPress={isMember ? () => viewModel.openAgenda(groupId) : undefined}
        />
        {reservation.fixtureId !== null && isMember && (
          <ListRow
            leading={<IconTile icon={Trophy} tone="primary" />}
            title={translate('agenda.fixture')}
            subtitle={translate('agenda.seeStandings')}
            onPress={() => viewModel.openBarrage(groupId)}
          />
        )}
      </ListGroup>
    </>
  );
}

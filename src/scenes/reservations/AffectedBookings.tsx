import type {Reservation} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Avatar} from '@/components/Avatar/Avatar';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {appendPlayerNames, formatReservationTime} from '@/i18n/reservationText';
import {useCurrentTime} from './useCurrentTime';

/** The bookings that an administrator's action is about to cancel. */
export function AffectedBookings({bookings}: {bookings: Reservation[]}): ReactNode {
  const now = useCurrentTime();
  return (
    <ListGroup>
      {bookings.map(booking => (
        <ListRow
          key={booking.id}
          leading={<Avatar player={booking.bookedBy} />}
          title={booking.bookedBy.displayName}
          subtitle={appendPlayerNames(formatReservationTime(booking, now), booking.players)}
        />
      ))}
    </ListGroup>
  );
}

import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import moment from 'moment';
import {translate} from '@/i18n';
import {formatReservationTime} from '@/i18n/reservationText';
import {useCurrentTime} from '../../reservations/useCurrentTime';
import {useOwnReservations} from '../../reservations/useOwnReservations';
import {useReservationScores} from '../../reservations/useReservationScores';
import type {Shortcut} from './types';

const REMINDER_HOURS = 24;

/** Offers to log the match of a booking that has just finished. */
export function useScoreShortcut(): Shortcut | null {
  const now = useCurrentTime();
  const {findMatch, addScore} = useReservationScores();
  const reservation = useOwnReservations(now).finished.find(
    item => moment(now).diff(item.endsAt, 'hours') < REMINDER_HOURS && !findMatch(item),
  );
  if (!reservation) {
    return null;
  }
  return {
    icon: ClipboardPen,
    tone: 'primary',
    title: translate('agenda.addScore'),
    subtitle: `${formatReservationTime(reservation, now)} · ${reservation.courtName}`,
    onPress: () => addScore(reservation),
  };
}

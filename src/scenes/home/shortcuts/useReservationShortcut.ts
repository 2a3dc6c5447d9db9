import Calendar from 'lucide-react-native/icons/calendar';
import {useGetOwnReservationsQuery} from '@/data/endpoints/reservations';
import {formatReservationTime} from '@/i18n/reservationText';
import {useCurrentTime} from '../../reservations/useCurrentTime';
import {useOwnReservations} from '../../reservations/useOwnReservations';
import {useAppNavigation} from '../../routes';
import {useRefreshOnFocus} from '../../shared/useRefreshOnFocus';
import type {Shortcut} from './types';

export function useReservationShortcut(): Shortcut | null {
  useRefreshOnFocus(useGetOwnReservationsQuery());
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const [reservation] = useOwnReservations(now).upcoming;
  if (!reservation) {
    return null;
  }
  return {
    icon: Calendar,
    tone: 'info',
    title: formatReservationTime(reservation, now),
    subtitle: `${reservation.courtName} · ${reservation.groupName}`,
    onPress: () => navigation.navigate('ReservationDetail', {reservationId: reservation.id}),
  };
}

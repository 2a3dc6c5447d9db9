import type {Group} from '@tramline/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactNode} from 'react';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListRow} from '@/components/ListRow/ListRow';
import {translate} from '@/i18n';
import {describeBookingLimits} from '@/i18n/reservationText';
import {useAppNavigation} from '../routes';

export function BookingRulesRow({group}: {group: Group}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile icon={CalendarClock} />}
      title={translate('courts.rules.title')}
      subtitle={describeBookingLimits(group)}
      onPress={() => navigation.navigate('BookingRules', {group})}
    />
  );
}

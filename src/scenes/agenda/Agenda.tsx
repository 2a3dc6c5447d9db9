import {getFirstName} from '@tramline/domain';
import Globe from 'lucide-react-native/icons/globe';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactNode} from 'react';
import {Chip} from '@/components/Chip/Chip';
import {ChipRow} from '@/components/Chip/ChipRow';
import {ScreenToolbar} from '@/components/Screen/Screen';
import {SkeletonGroup} from '@/components/Skeleton/Skeleton';
import {SurfaceSwatch} from '@/components/SurfaceMark/SurfaceMark';
import {translate} from '@/i18n';
import {describeGroupOffset} from '@/i18n/groupTime';
import {formatCourtLabel} from '@/i18n/reservationText';
import {QueryContent} from '../shared/QueryContent';
import {BookingSheet} from './booking/BookingSheet';
import {useBookingViewModel} from './booking/useBookingViewModel';
import {DateSelector} from './DateSelector';
import {Note} from './Note';
import {SlotSkeletons} from './timeline/EmptySlots';
import {Timeline} from './timeline/Timeline';
import {useAgendaViewModel, type AgendaSource} from './useAgendaViewModel';

const SKELETON = (
  <SkeletonGroup>
    <SlotSkeletons />
  </SkeletonGroup>
);

export function Agenda(source: AgendaSource): ReactNode {
  const agenda = useAgendaViewModel(source);
  const booking = useBookingViewModel(source, agenda);
  const firstSlot = agenda.slotsState.data?.items[0];
  const offsetNote = describeGroupOffset(firstSlot?.startsAt ?? source.groupNow);

  return (
    <>
      <ScreenToolbar>
        <DateSelector agenda={agenda} />
        <ChipRow>
          {agenda.courts.map(({id, name, surface}) => (
            <Chip
              key={id}
              leading={<SurfaceSwatch surface={surface} />}
              label={id === agenda.court.id ? formatCourtLabel(name, surface) : name}
              isSelected={id === agenda.court.id}
              onPress={() => agenda.selectCourt(id)}
            />
          ))}
        </ChipRow>
        {booking.requestedFixture && (
          <Note
            icon={Trophy}
            color="primaryText"
            text={translate('agenda.pickFixtureSlot', {
              name: getFirstName(booking.requestedFixture.opponent.displayName),
            })}
          />
        )}
        {offsetNote !== null && <Note icon={Globe} text={offsetNote} />}
      </ScreenToolbar>
      <QueryContent state={agenda.slotsState} skeleton={SKELETON}>
        {({items}) => (
          <Timeline
            key={`${agenda.court.id}:${agenda.date}`}
            slots={items}
            agenda={agenda}
            onBook={booking.startBooking}
          />
        )}
      </QueryContent>
      <BookingSheet booking={booking} />
    </>
  );
}

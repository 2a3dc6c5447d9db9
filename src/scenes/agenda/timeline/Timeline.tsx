import type {Slot} from '@tramline/domain';
import Moon from 'lucide-react-native/icons/moon';
import type {ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {IconTile} from '@/components/IconTile/IconTile';
import {ListGroup} from '@/components/ListGroup/ListGroup';
import {ListRow} from '@/components/ListRow/ListRow';
import {useRefreshControl} from '@/components/Screen/useRefreshControl';
import {Text} from '@/components/Text/Text';
import {translate} from '@/i18n';
import {parseWallClock} from '@/i18n/groupTime';
import {MAX_FONT_SCALE} from '@/theme/typography';
import type {AgendaViewModel} from '../useAgendaViewModel';
import {FreeSlot, PastSlot} from './EmptySlots';
import {ReservedSlot} from './ReservedSlot';
import {SLOT_HEIGHT, TIME_COLUMN_WIDTH, useStyles} from './styles';
import {buildTimelineRows, type TimelineRow} from './timelineRows';
import {useTimelineScroll} from './useTimelineScroll';

interface TimelineProps {
  slots: Slot[];
  agenda: AgendaViewModel;
  /** Receives the day's slots from the pressed one onward. */
  onBook: (slots: Slot[]) => void;
}

export function Timeline({slots, agenda, onBook}: TimelineProps): ReactNode {
  const {now, today} = agenda;
  const styles = useStyles();
  const refreshControl = useRefreshControl(agenda.slotsState.refresh);
  const textScale = Math.max(1, Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE));
  const slotHeight = SLOT_HEIGHT * textScale;
  const scrollProps = useTimelineScroll(agenda, slots, slotHeight);
  const hasStarted = (slot: Slot): boolean => new Date(slot.startsAt) < now;

  function renderSlot({slot, slotIndex, slotCount}: TimelineRow): ReactNode {
    const {reservation} = slot;
    if (reservation) {
      return (
        <ReservedSlot
          reservation={reservation}
          slotCount={slotCount}
          today={today}
          onPress={() => agenda.openReservation(reservation.id)}
        />
      );
    }
    return hasStarted(slot) ? (
      <PastSlot />
    ) : (
      <FreeSlot slot={slot} onPress={() => onBook(slots.slice(slotIndex))} />
    );
  }

  return (
    <ScrollView
      {...scrollProps}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}>
      {buildTimelineRows(slots).map(row => (
        <View key={row.slot.startsAt} style={[styles.row, {height: row.slotCount * slotHeight}]}>
          <Text
            aria-hidden
            variant="caption"
            color="textMuted"
            style={{width: TIME_COLUMN_WIDTH * textScale}}>
            {parseWallClock(row.slot.startsAt).time}
          </Text>
          {renderSlot(row)}
        </View>
      ))}
      {agenda.date === today && slots.every(hasStarted) && (
        <View style={styles.dayEnd}>
          <ListGroup>
            <ListRow
              leading={<IconTile icon={Moon} />}
              title={translate('agenda.noSlotsLeft')}
              subtitle={translate('agenda.seeTomorrow')}
              onPress={agenda.selectNextMorning}
            />
          </ListGroup>
        </View>
      )}
    </ScrollView>
  );
}

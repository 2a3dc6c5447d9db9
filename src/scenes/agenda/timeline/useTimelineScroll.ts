import type {Slot} from '@tramline/domain';
import {useRef, type RefObject} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {parseWallClock} from '@/i18n/groupTime';
import type {AgendaViewModel} from '../useAgendaViewModel';
import {findScrollSlotIndex} from './timelineRows';

const SCROLL_THROTTLE_MS = 100;

/**
 * Returns the `ScrollView` props that open a timeline at the time of day that the previous one
 * showed, so that courts and dates are easy to compare. Today never opens before the current time.
 */
export function useTimelineScroll(
  {date, today, currentTime, scrollTimeRef}: AgendaViewModel,
  slots: Slot[],
  slotHeight: number,
): ScrollViewProps & {ref: RefObject<ScrollView | null>} {
  const ref = useRef<ScrollView>(null);
  const topSlotIndex = useRef<number>(undefined);

  return {
    ref,
    scrollEventThrottle: SCROLL_THROTTLE_MS,
    onContentSizeChange() {
      if (topSlotIndex.current === undefined) {
        const isTimePast = date === today && scrollTimeRef.current < currentTime;
        topSlotIndex.current = findScrollSlotIndex(
          slots,
          isTimePast ? currentTime : scrollTimeRef.current,
        );
        ref.current?.scrollTo({y: topSlotIndex.current * slotHeight, animated: false});
      }
    },
    onScroll({nativeEvent}) {
      const slotIndex = Math.round(nativeEvent.contentOffset.y / slotHeight);
      const slot = slots[slotIndex];
      // The opening scroll snaps to a row's start, which must not move the remembered time.
      if (slot && slotIndex !== topSlotIndex.current) {
        topSlotIndex.current = slotIndex;
        scrollTimeRef.current = parseWallClock(slot.startsAt).time;
      }
    },
  };
}

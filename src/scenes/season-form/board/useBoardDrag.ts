import {useEffect, useState} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {getBoardHeight, ROW_HEIGHT} from './styles';
import type {BoardViewport} from './useBoardViewport';

/** The board scrolls while the dragged row is within this distance of its top or bottom. */
const SCROLL_ZONE_HEIGHT = 56;
const MAX_SCROLL_POINTS_PER_MS = 0.8;
/** Below the scroll view's own threshold, so that a drag on a handle never scrolls instead. */
const ACTIVATION_DISTANCE = 2;

interface Drag {
  profileId: string;
  /** The board index at which the row would be dropped now. */
  targetIndex: number;
}

interface BoardDrag {
  drag: Drag | null;
  /** The dragged row's distance from the top of the viewport. */
  draggedRowTop: SharedValue<number>;
  createGesture: (profileId: string, index: number) => PanGesture;
}

/** Only the edge towards which the row has moved counts, so a row can be dragged away from the other. */
function computeScrollVelocity(rowTop: number, startTop: number, maxRowTop: number): number {
  'worklet';
  const isMovingDown = rowTop > clamp(startTop, 0, maxRowTop - 1);
  const edgeDistance = isMovingDown ? maxRowTop - rowTop : rowTop;
  const speed = Math.max(0, 1 - edgeDistance / SCROLL_ZONE_HEIGHT) * MAX_SCROLL_POINTS_PER_MS;
  return isMovingDown ? speed : -speed;
}

/** Follows a drag on the UI thread. React only hears of a change of the target row. */
export function useBoardDrag(
  {scrollRef, scrollOffset, height}: BoardViewport,
  itemCount: number,
  onDrop: (drag: Drag) => void,
): BoardDrag {
  const [drag, setDrag] = useState<Drag | null>(null);
  const draggedId = useSharedValue<string | null>(null);
  const startTop = useSharedValue(0);
  const draggedRowTop = useSharedValue(0);
  const maxRowTop = height - ROW_HEIGHT;

  const getTargetIndex = (rowTop: number, offset: number): number => {
    'worklet';
    return clamp(Math.round((rowTop + offset) / ROW_HEIGHT), 1, itemCount - 1);
  };

  useAnimatedReaction(
    () => (draggedId.get() ? getTargetIndex(draggedRowTop.get(), scrollOffset.get()) : null),
    (targetIndex, previousIndex) => {
      const profileId = draggedId.get();
      if (profileId && targetIndex !== null && targetIndex !== previousIndex) {
        scheduleOnRN(setDrag, {profileId, targetIndex});
      }
    },
  );

  const autoScroll = useFrameCallback(({timeSincePreviousFrame}) => {
    const velocity = computeScrollVelocity(draggedRowTop.get(), startTop.get(), maxRowTop);
    if (velocity !== 0) {
      const offset = scrollOffset.get() + velocity * (timeSincePreviousFrame ?? 0);
      scrollTo(
        scrollRef,
        0,
        clamp(offset, 0, Math.max(0, getBoardHeight(itemCount) - height)),
        false,
      );
    }
  }, false);

  const isDragging = drag !== null;
  useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);

  const endDrag = (finalDrag: Drag, isDropped: boolean): void => {
    setDrag(null);
    if (isDropped) {
      onDrop(finalDrag);
    }
  };

  function createGesture(profileId: string, index: number): PanGesture {
    return Gesture.Pan()
      .minDistance(ACTIVATION_DISTANCE)
      .onStart(() => {
        startTop.set(index * ROW_HEIGHT - scrollOffset.get());
        draggedRowTop.set(startTop.get());
        draggedId.set(profileId);
      })
      .onUpdate(({translationY}) => {
        draggedRowTop.set(clamp(startTop.get() + translationY, 0, maxRowTop));
      })
      .onEnd((_event, isDropped) => {
        const targetIndex = getTargetIndex(draggedRowTop.get(), scrollOffset.get());
        draggedId.set(null);
        scheduleOnRN(endDrag, {profileId, targetIndex}, isDropped);
      });
  }

  return {drag, draggedRowTop, createGesture};
}

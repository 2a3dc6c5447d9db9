import {useState} from 'react';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ROW_HEIGHT} from './styles';

/** The mounted rows change once for each this many rows of scrolling. */
const ROWS_PER_PAGE = 8;

export interface BoardViewport {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  height: number;
  /** Whether the row at this board index is on screen, or close enough to be mounted. */
  isNearViewport: (index: number) => boolean;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleScroll: ScrollHandlerProcessed;
}

export function useBoardViewport(): BoardViewport {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [pageIndex, setPageIndex] = useState(0);

  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / ROW_HEIGHT / ROWS_PER_PAGE),
    (currentIndex, previousIndex) => {
      if (currentIndex !== previousIndex) {
        scheduleOnRN(setPageIndex, currentIndex);
      }
    },
  );

  return {
    scrollRef,
    scrollOffset,
    height,
    isNearViewport: index =>
      index >= (pageIndex - 1) * ROWS_PER_PAGE &&
      index <= (pageIndex + 2) * ROWS_PER_PAGE + height / ROW_HEIGHT,
    handleScroll,
    handleLayout: event => setHeight(event.nativeEvent.layout.height),
  };
}

import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether a row is too narrow, at the phone's text size, for a name and a labelled button. */
export function useIsCompactWidth(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

import {createStylesHook, RADIUS} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  segment: {flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.control},
  reachedSegment: {backgroundColor: colors.primaryText},
  action: {flex: 1},
}));

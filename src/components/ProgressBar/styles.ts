import {createStylesHook, RADIUS} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  fill: {height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.primaryText},
}));

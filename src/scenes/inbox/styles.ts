import {createStylesHook, RADIUS, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  row: {paddingHorizontal: 14, paddingVertical: SPACING.md},
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryText,
  },
}));

import {createStylesHook, RADIUS, SIZE, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  scrollView: {flexGrow: 0, flexShrink: 0},
  bar: {flexGrow: 1, borderBottomWidth: 1, borderColor: colors.border},
  tab: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryText,
  },
}));

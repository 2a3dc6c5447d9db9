import {createStylesHook, RADIUS, SIZE, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, height: SIZE.tabBar, alignItems: 'center', justifyContent: 'center'},
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: SIZE.touchTarget,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));

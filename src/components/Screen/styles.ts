import {createStylesHook, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  toolbar: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  content: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl},
  listContent: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  stickyFooter: {backgroundColor: colors.background},
}));

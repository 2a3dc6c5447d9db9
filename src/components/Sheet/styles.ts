import {createStylesHook, RADIUS, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  container: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tall: {height: '80%'},
  indicator: {width: 40, height: 5, marginTop: SPACING.sm, backgroundColor: colors.border},
  body: {flexShrink: 1},
  header: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  content: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
}));

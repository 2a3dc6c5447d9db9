import {createStylesHook, RADIUS, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  card: {
    padding: 14,
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

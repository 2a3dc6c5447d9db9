import {createStylesHook, RADIUS, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  total: {alignItems: 'baseline', marginTop: SPACING.md, marginBottom: SPACING.xs},
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.courtBadge,
  },
  fill: {borderRadius: RADIUS.pill, backgroundColor: colors.primary},
}));

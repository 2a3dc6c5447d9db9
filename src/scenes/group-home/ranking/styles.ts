import {createStylesHook, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  listHeader: {paddingBottom: SPACING.xs},
  legend: {marginTop: -SPACING.sm},
  rank: {minWidth: 20},
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  podiumEntry: {flex: 1, alignItems: 'center'},
  rankBadge: {
    minWidth: 26,
    marginTop: -10,
    marginBottom: SPACING.xs,
    paddingVertical: 3,
    alignItems: 'center',
    borderRadius: 7,
    backgroundColor: colors.onCourt,
    transform: [{skewX: '-12deg'}],
  },
  leaderBadge: {backgroundColor: colors.primary},
}));

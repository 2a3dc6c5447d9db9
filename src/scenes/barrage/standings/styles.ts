import {createStylesHook, SIZE, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.touchTarget,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  headerRow: {minHeight: 32},
  ownRow: {backgroundColor: colors.primaryContainer},
  legendRow: {paddingRight: SPACING.md},
  legend: {flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 0},
  rank: {flexDirection: 'row', alignItems: 'center', minWidth: 33},
  countCell: {minWidth: 24, textAlign: 'center'},
  setsCell: {minWidth: 38, textAlign: 'center'},
  pointsCell: {minWidth: 34, textAlign: 'center'},
}));

import {createStylesHook, RADIUS, SIZE, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs},
  cell: {
    flexGrow: 1,
    flexBasis: '22%',
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cell,
    backgroundColor: colors.surface,
  },
  selected: {backgroundColor: colors.primary},
}));

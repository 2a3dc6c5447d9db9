import {createStylesHook, RADIUS, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.field,
    backgroundColor: colors.control,
  },
  segment: {
    flex: 1,
    minHeight: 38,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cell,
  },
  selected: {backgroundColor: colors.text},
}));

import {createStylesHook, RADIUS, SIZE, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 56,
    marginHorizontal: SPACING.lg,
    padding: 10,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
  },
  message: {flex: 1},
  action: {
    minHeight: SIZE.chip,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.cell,
    backgroundColor: colors.background,
  },
}));

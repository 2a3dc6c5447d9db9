import {createStylesHook, RADIUS, SIZE, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZE.chip,
    maxWidth: 240,
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {backgroundColor: colors.text, borderColor: colors.text},
  // The vertical padding keeps the chips' hitSlop inside the scroll view.
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs},
  rowContent: {gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
}));

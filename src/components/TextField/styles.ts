import {createStylesHook, RADIUS, SIZE, SPACING, TYPOGRAPHY} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.control,
    // The thicker border of a focused or invalid box replaces this padding, so the text stays put.
    padding: 1,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {padding: 0, borderWidth: 2, borderColor: colors.primaryText},
  invalid: {padding: 0, borderWidth: 2, borderColor: colors.danger},
  icon: {paddingLeft: SPACING.md},
  input: {...TYPOGRAPHY.input, flex: 1, minWidth: 0, padding: SPACING.md, color: colors.text},
  multiline: {minHeight: 96, textAlignVertical: 'top'},
  action: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

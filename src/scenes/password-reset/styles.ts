import {createStylesHook, RADIUS} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    // The thicker border of an active or invalid cell replaces this padding, so the widths stay equal.
    padding: 1,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCell: {padding: 0, borderWidth: 2, borderColor: colors.primaryText},
  invalidCell: {padding: 0, borderWidth: 2, borderColor: colors.danger},
  // iOS sends no touches to a view with an opacity of 0.01 or less, which would disable Paste.
  input: {position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent'},
}));

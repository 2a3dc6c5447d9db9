import {createStylesHook, RADIUS, SIZE, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  button: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm},
  regular: {minHeight: SIZE.control, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.button},
  small: {minHeight: SIZE.chip, paddingHorizontal: SPACING.md, borderRadius: RADIUS.cell},
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.control},
  danger: {backgroundColor: colors.dangerContainer},
  link: {paddingHorizontal: 0},
}));

import {createStylesHook, RADIUS, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  picker: {padding: 10},
  option: {flex: 1, gap: SPACING.xs},
  outline: {padding: 2, borderRadius: RADIUS.button, borderWidth: 2, borderColor: colors.surface},
  selectedOutline: {borderColor: colors.primaryText},
  frame: {
    flexDirection: 'row',
    borderRadius: RADIUS.cell,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  label: {justifyContent: 'center'},
  thumbnail: {flex: 1, gap: SPACING.xs, padding: SPACING.sm},
  thumbnailTitle: {width: '45%', height: 4, borderRadius: RADIUS.pill},
  thumbnailCard: {padding: 6, borderRadius: 6, backgroundColor: colors.court},
  thumbnailBall: {width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary},
  thumbnailRow: {height: 10, borderRadius: 4},
}));

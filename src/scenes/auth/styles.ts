import {createStylesHook, RADIUS, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1},
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    marginBottom: SPACING.xl,
    padding: SPACING.xl,
    paddingBottom: 36,
    borderRadius: 0,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  tagline: {maxWidth: 260, lineHeight: 24},
  form: {flexGrow: 1, paddingHorizontal: SPACING.xl},
  footer: {padding: SPACING.lg},
}));

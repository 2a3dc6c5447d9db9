import {createStylesHook, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.background,
  },
  retry: {alignSelf: 'stretch'},
}));

import {createStylesHook, RADIUS, SPACING} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  card: {padding: 18, paddingTop: 22},
  court: {
    alignSelf: 'center',
    width: 168,
    height: 92,
    marginBottom: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.court,
  },
  ball: {
    position: 'absolute',
    padding: 11,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  action: {marginTop: SPACING.sm},
}));

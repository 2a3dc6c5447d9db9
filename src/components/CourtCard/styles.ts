import {createStylesHook, RADIUS} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  card: {
    padding: 18,
    borderRadius: RADIUS.courtCard,
    backgroundColor: colors.court,
    overflow: 'hidden',
  },
  clip: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none'},
  lines: {position: 'absolute', top: 18, right: -90, transform: [{rotate: '-24deg'}]},
}));

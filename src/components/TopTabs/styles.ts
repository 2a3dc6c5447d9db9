import {createStylesHook, RADIUS, SIZE} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  bar: {flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border},
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryText,
  },
}));

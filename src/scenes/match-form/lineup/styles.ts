import {createStylesHook, RADIUS, SIZE} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  slot: {minHeight: SIZE.touchTarget, gap: 10},
  emptyAvatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryText,
  },
  invalidAvatar: {borderColor: colors.danger},
  chipAvatar: {marginLeft: -7, marginRight: 2, marginVertical: 6},
}));

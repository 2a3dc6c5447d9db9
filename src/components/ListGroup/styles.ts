import {createStylesHook, RADIUS} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  group: {padding: 0, gap: 0, overflow: 'hidden'},
  divider: {height: 1, backgroundColor: colors.border},
  item: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastItem: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
}));

import {createStylesHook} from '@/theme';

export const useStyles = createStylesHook(({colors}) => ({
  row: {minHeight: 48, paddingHorizontal: 14, paddingVertical: 10},
  highlighted: {backgroundColor: colors.primaryContainer},
}));

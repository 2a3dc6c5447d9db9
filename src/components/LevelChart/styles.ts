import {createStylesHook, RADIUS, SPACING} from '@/theme';
import {CHART_HEIGHT} from './chartLayout';

export const useStyles = createStylesHook(({colors}) => ({
  header: {justifyContent: 'space-between', flexWrap: 'wrap'},
  chart: {height: CHART_HEIGHT},
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.cell,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));

import {RADIUS, SIZE, SPACING} from '@/theme/metrics';
import {createStylesHook} from '@/theme/theme';

export const useStyles = createStylesHook(({colors}) => ({
  monthRow: {justifyContent: 'space-between', marginTop: -SPACING.sm},
  monthButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.chip,
  },
  dayCell: {
    minWidth: SIZE.touchTarget,
    padding: 6,
    alignItems: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  selectedDayCell: {backgroundColor: colors.primary},
}));

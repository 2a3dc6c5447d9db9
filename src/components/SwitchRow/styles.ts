import {createStylesHook, RADIUS} from '@/theme';

export const THUMB_TRAVEL = 20;

export const useStyles = createStylesHook(({colors}) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  onTrack: {backgroundColor: colors.primary},
  thumb: {width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.textMuted},
  onThumb: {backgroundColor: colors.onPrimary},
  disabled: {opacity: 0.4},
}));

import {createStylesHook, RADIUS, SIZE, TYPOGRAPHY} from '@/theme';

export const SCORE_BOX_WIDTH = 46;
const BUTTON_INSET = 2.5;

export const useStyles = createStylesHook(({colors}) => ({
  box: {
    fontFamily: TYPOGRAPHY.stat.fontFamily,
    fontSize: TYPOGRAPHY.stat.fontSize,
    width: SCORE_BOX_WIDTH,
    height: SIZE.control,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    borderRadius: RADIUS.cell,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  wonBox: {color: colors.onPrimary, borderColor: colors.primary, backgroundColor: colors.primary},
  activeBox: {borderColor: colors.primaryText},
  invalidBox: {
    color: colors.danger,
    borderColor: colors.danger,
    backgroundColor: colors.dangerContainer,
  },
  superscript: {position: 'absolute', top: 2, right: 5, pointerEvents: 'none'},
  buttonGrid: {flexDirection: 'row', flexWrap: 'wrap', margin: -BUTTON_INSET},
  buttonCell: {padding: BUTTON_INSET},
  button: {
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cell,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedButton: {backgroundColor: colors.text},
}));

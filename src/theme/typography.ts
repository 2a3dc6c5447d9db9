import type {TextStyle} from 'react-native';

// Each weight is a family of its own, named as in the font file, so no style sets fontWeight.
const SEMI_BOLD = 'Nunito-SemiBold';
const BOLD = 'Nunito-Bold';
const EXTRA_BOLD = 'Nunito-ExtraBold';
const BLACK = 'Nunito-Black';

export const TYPOGRAPHY = {
  display: {fontFamily: BLACK, fontSize: 56, lineHeight: 64, letterSpacing: -1.5},
  brand: {fontFamily: BLACK, fontSize: 44, lineHeight: 52, letterSpacing: -1},
  title: {fontFamily: BLACK, fontSize: 28, lineHeight: 34, letterSpacing: -0.5},
  stat: {fontFamily: BLACK, fontSize: 24, lineHeight: 30, letterSpacing: -0.4},
  heading: {fontFamily: EXTRA_BOLD, fontSize: 18, lineHeight: 24},
  score: {fontFamily: BLACK, fontSize: 18, lineHeight: 24},
  button: {fontFamily: BLACK, fontSize: 16, lineHeight: 22},
  input: {fontFamily: SEMI_BOLD, fontSize: 16},
  body: {fontFamily: SEMI_BOLD, fontSize: 15, lineHeight: 20},
  bodyStrong: {fontFamily: EXTRA_BOLD, fontSize: 15, lineHeight: 20},
  label: {fontFamily: EXTRA_BOLD, fontSize: 14, lineHeight: 20},
  notice: {fontFamily: BOLD, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: EXTRA_BOLD, fontSize: 12, lineHeight: 16},
  small: {fontFamily: EXTRA_BOLD, fontSize: 11, lineHeight: 16},
  overline: {
    fontFamily: EXTRA_BOLD,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Text follows the phone's size setting up to this factor. */
export const MAX_FONT_SCALE = 1.5;

export function getInitialsStyle(avatarSize: number): TextStyle {
  return {fontFamily: BLACK, fontSize: avatarSize * 0.38, lineHeight: avatarSize * 0.54};
}

/** Colours that are the same in both themes. */
const FIXED_COLORS = {
  primary: '#D7F549',
  onPrimary: '#11160A',
  court: '#123D2C',
  courtLine: 'rgba(255, 255, 255, 0.08)',
  courtLineStrong: 'rgba(255, 255, 255, 0.35)',
  courtBadge: '#315A31',
  courtInset: '#0D2C20',
  onCourt: '#F4F7F2',
  onCourtMuted: '#B3CDBF',
  onCourtDanger: '#FF8672',
  onCourtWarning: '#FFC555',
  onCourtInfo: '#86C8FF',
  claySurface: '#D9683A',
  hardSurface: '#3F87D6',
  grassSurface: '#4FA653',
  otherSurface: '#9B86D1',
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#090C0A',
  surface: '#141916',
  control: '#1F2622',
  border: 'rgba(255, 255, 255, 0.09)',
  borderStrong: 'rgba(255, 255, 255, 0.24)',
  text: '#F4F7F2',
  textMuted: '#9BA89F',
  primaryText: '#D7F549',
  primaryContainer: '#252E12',
  danger: '#FF8672',
  dangerContainer: '#35201C',
  warning: '#FFC555',
  warningContainer: '#332A14',
  info: '#86C8FF',
  infoContainer: '#152838',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#F3F5EF',
  surface: '#FFFFFF',
  control: '#E8ECE2',
  border: 'rgba(16, 22, 17, 0.1)',
  borderStrong: 'rgba(16, 22, 17, 0.3)',
  text: '#101611',
  textMuted: '#566259',
  primaryText: '#2C6A14',
  primaryContainer: '#EAF7BE',
  danger: '#B5361F',
  dangerContainer: '#FDE6E0',
  warning: '#835400',
  warningContainer: '#FFF0CC',
  info: '#135C9C',
  infoContainer: '#E0F0FF',
};

export type Tone = 'neutral' | 'primary' | 'danger' | 'warning' | 'info';

export const TONES: Record<
  Tone,
  {foreground: ColorName; background: ColorName; onCourt: ColorName}
> = {
  neutral: {foreground: 'textMuted', background: 'control', onCourt: 'onCourtMuted'},
  primary: {foreground: 'primaryText', background: 'primaryContainer', onCourt: 'primary'},
  danger: {foreground: 'danger', background: 'dangerContainer', onCourt: 'onCourtDanger'},
  warning: {foreground: 'warning', background: 'warningContainer', onCourt: 'onCourtWarning'},
  info: {foreground: 'info', background: 'infoContainer', onCourt: 'onCourtInfo'},
};

export const AVATAR_COLORS = [
  '#BFE3A5',
  '#FFC9A8',
  '#A9D6F5',
  '#E3C4F2',
  '#F7E08C',
  '#9FE3D2',
  '#F8BFD0',
  '#C5CBFA',
];

/** Behind a group's initials, which are `onCourt`. */
export const GROUP_COLORS = ['#A8482A', '#255A8C', '#5B4592', '#1E6B56', '#8C2F55', '#6B5A14'];

/** Picks the same colour of `palette` for the same `id` every time. */
export function pickColor(palette: string[], id: string): string {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return palette[checksum % palette.length]!;
}

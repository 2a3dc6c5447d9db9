import {StyleSheet} from 'react-native';

const CARD = {
  rowHeight: 30,
  setGap: 14,
  avatarSizes: {singles: 24, doubles: 24},
  nameLineCount: 1,
  scoreVariant: 'score',
  superscriptVariant: 'small',
  // Scores never truncate, so whatever width they gain from large text, the names lose.
  maxScoreScale: 1.15,
  winnerColor: 'text',
  wonSetColor: 'text',
  mutedColor: 'textMuted',
} as const;

const COMPACT_COURT = {
  ...CARD,
  rowHeight: 54,
  avatarSizes: {singles: 32, doubles: 26},
  nameLineCount: 2,
  winnerColor: 'onCourt',
  wonSetColor: 'primary',
  mutedColor: 'onCourtMuted',
} as const;

const COURT = {
  ...COMPACT_COURT,
  setGap: 18,
  avatarSizes: {singles: 40, doubles: 30},
  scoreVariant: 'title',
  superscriptVariant: 'label',
  maxScoreScale: 1,
} as const;

export const APPEARANCES = {card: CARD, compactCourt: COMPACT_COURT, court: COURT};

export const styles = StyleSheet.create({
  names: {flex: 1},
  avatars: {flexDirection: 'row'},
  overlappingAvatar: {marginLeft: -3},
  cell: {flexDirection: 'row', alignItems: 'center'},
  superscript: {marginBottom: 10},
});

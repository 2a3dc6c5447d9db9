import {createStylesHook, SPACING} from '@/theme';
import {SCORE_BOX_WIDTH} from './score/styles';

export const useStyles = createStylesHook(({colors}) => ({
  columns: {gap: 6, justifyContent: 'space-between'},
  columnLabel: {width: SCORE_BOX_WIDTH},
  inlineSide: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  stackedSide: {gap: SPACING.xs},
  dividedSide: {paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.border},
  retirement: {flexWrap: 'wrap', justifyContent: 'space-between'},
}));

import {RADIUS, SIZE, SPACING} from '@/theme/metrics';
import {createStylesHook} from '@/theme/theme';

export const SLOT_GAP = SPACING.xs;
export const SLOT_HEIGHT = SIZE.touchTarget + SLOT_GAP;
export const TIME_COLUMN_WIDTH = 48;
export const AVATAR_SIZE = 34;

export const useStyles = createStylesHook(({colors}) => ({
  content: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  row: {flexDirection: 'row', paddingBottom: SLOT_GAP},
  skeletonRow: {paddingLeft: TIME_COLUMN_WIDTH, paddingBottom: SLOT_GAP},
  emptySlot: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.cell,
    borderWidth: 1,
    borderColor: colors.border,
  },
  freeSlot: {borderStyle: 'dashed', borderColor: colors.borderStrong},
  reservedSlot: {flex: 1},
  card: {flex: 1, padding: SPACING.md, borderRadius: RADIUS.field},
  singleSlotCard: {paddingVertical: 0, justifyContent: 'center'},
  bookingCard: {backgroundColor: colors.control},
  blockCard: {backgroundColor: colors.warningContainer},
  blockIcon: {width: AVATAR_SIZE, alignItems: 'center'},
  badgeRow: {marginTop: SPACING.sm, marginLeft: AVATAR_SIZE + SPACING.md},
  dayEnd: {marginTop: SPACING.sm},
}));

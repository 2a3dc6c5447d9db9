import {createStylesHook, RADIUS, SPACING} from '@/theme';

/** Headings and players have the same height, so a position divides into a board index. */
export const ROW_HEIGHT = 48;
/** Without the line below the row. */
const ROW_CONTENT_HEIGHT = ROW_HEIGHT - 1;

/** Leaves one empty row below the last item. */
export function getBoardHeight(itemCount: number): number {
  'worklet';
  return (itemCount + 1) * ROW_HEIGHT;
}

export const useStyles = createStylesHook(({colors}) => ({
  positionedRow: {position: 'absolute', left: SPACING.lg, right: SPACING.lg},
  heading: {height: ROW_HEIGHT, paddingTop: SPACING.sm},
  playerRow: {flexDirection: 'row', height: ROW_CONTENT_HEIGHT},
  playerButton: {flex: 1},
  label: {paddingLeft: 14},
  handle: {
    width: ROW_HEIGHT,
    height: ROW_CONTENT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Indented, so that it leaves the drop target's label visible.
  draggedRow: {
    position: 'absolute',
    top: 0,
    left: 116,
    right: SPACING.sm,
    flexDirection: 'row',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.textMuted,
    backgroundColor: colors.control,
    pointerEvents: 'none',
  },
  dropCover: {
    position: 'absolute',
    inset: 0,
    padding: 5,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  dropTarget: {
    flex: 1,
    paddingLeft: SPACING.md,
    justifyContent: 'center',
    borderRadius: RADIUS.cell,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryText,
    backgroundColor: colors.primaryContainer,
  },
}));

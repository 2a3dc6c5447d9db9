import type {RegisteredPlayer} from '@tramline/domain';
import type {PropsWithChildren, ReactNode} from 'react';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Column} from '@/components/Layout/Layout';
import {ListGroupItem} from '@/components/ListGroup/ListGroupItem';
import {MOTION_DURATION_MS} from '@/theme';
import type {Assignment} from '../useAssignment';
import {buildBoardItems, moveBoardItem, type BoardItem} from './boardItems';
import {DragHandle, PlayerLabel, PlayerRow} from './PlayerRow';
import {DivisionHeading, NotPlayingHeading} from './SectionHeadings';
import {getBoardHeight, ROW_HEIGHT, useStyles} from './styles';
import {useBoardDrag} from './useBoardDrag';
import {useBoardViewport} from './useBoardViewport';

interface DivisionBoardProps {
  assignment: Assignment;
  maxDivisionSize: number;
  onPlayerPress: (player: RegisteredPlayer) => void;
}

function PositionedRow({index, children}: PropsWithChildren<{index: number}>): ReactNode {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    top: withTiming(index * ROW_HEIGHT, {duration: MOTION_DURATION_MS}),
  }));
  return <Animated.View style={[styles.positionedRow, position]}>{children}</Animated.View>;
}

/**
 * The divisions as one list in which players are dragged. The rows are positioned siblings, and a
 * drag changes only their positions: moving the dragged row in the tree would cancel its gesture.
 */
export function DivisionBoard({
  assignment,
  maxDivisionSize,
  onPlayerPress,
}: DivisionBoardProps): ReactNode {
  const styles = useStyles();
  const {divisions, unassignedIds, members} = assignment;
  const membersById = new Map(members.map(member => [member.profileId, member]));
  const sections = [...divisions, unassignedIds];
  const items = buildBoardItems(sections);

  const viewport = useBoardViewport();
  const {drag, draggedRowTop, createGesture} = useBoardDrag(viewport, items.length, drop =>
    assignment.setDivisions(moveBoardItem(sections, drop.profileId, drop.targetIndex).slice(0, -1)),
  );
  const draggedRowPosition = useAnimatedStyle(() => ({
    transform: [{translateY: draggedRowTop.get()}, {rotate: '-2deg'}],
  }));
  const previewItems = drag
    ? buildBoardItems(moveBoardItem(sections, drag.profileId, drag.targetIndex))
    : items;
  const draggedPlayer = drag && membersById.get(drag.profileId);

  function renderItem(item: BoardItem, index: number): ReactNode {
    const {profileId, sectionIndex, sectionSize} = item;
    if (profileId === null) {
      return sectionIndex < divisions.length ? (
        <DivisionHeading rank={sectionIndex + 1} size={sectionSize} maxSize={maxDivisionSize} />
      ) : (
        <NotPlayingHeading size={sectionSize} />
      );
    }
    const player = membersById.get(profileId)!;
    return (
      <ListGroupItem index={item.indexInSection} itemCount={sectionSize}>
        <PlayerRow
          player={player}
          gesture={createGesture(profileId, index)}
          isDropTarget={player === draggedPlayer}
          onPress={() => onPlayerPress(player)}
        />
      </ListGroupItem>
    );
  }

  return (
    <Column isFlexible onLayout={viewport.handleLayout}>
      <Animated.ScrollView
        ref={viewport.scrollRef}
        onScroll={viewport.handleScroll}
        contentContainerStyle={{height: getBoardHeight(items.length)}}>
        {items.map(({key}) => {
          const index = previewItems.findIndex(item => item.key === key);
          const isMounted = viewport.isNearViewport(index) || key === drag?.profileId;
          return (
            isMounted && (
              <PositionedRow key={key} index={index}>
                {renderItem(previewItems[index]!, index)}
              </PositionedRow>
            )
          );
        })}
      </Animated.ScrollView>
      {draggedPlayer && (
        <Animated.View aria-hidden style={[styles.draggedRow, draggedRowPosition]}>
          <PlayerLabel player={draggedPlayer} />
          <DragHandle />
        </Animated.View>
      )}
    </Column>
  );
}

import type {RegisteredPlayer} from '@tramline/domain';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, type PanGesture} from 'react-native-gesture-handler';
import {Avatar} from '@/components/Avatar/Avatar';
import {Badge} from '@/components/Badge/Badge';
import {Icon} from '@/components/Icon/Icon';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {translate} from '@/i18n';
import {formatLevel} from '@/i18n/numbers';
import {useStyles} from './styles';

interface PlayerRowProps {
  player: RegisteredPlayer;
  gesture: PanGesture;
  /** Whether the player is being dragged, so that this row shows where they would be dropped. */
  isDropTarget: boolean;
  onPress: () => void;
}

export function PlayerLabel({
  player,
  children,
}: PropsWithChildren<{player: RegisteredPlayer}>): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" isFlexible style={styles.label}>
      <Avatar player={player} size={28} />
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={1}>
          {player.displayName}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

export function DragHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <Icon icon={GripVertical} color="textMuted" />
    </View>
  );
}

export function PlayerRow({player, gesture, isDropTarget, onPress}: PlayerRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.playerRow}>
      <Touchable
        aria-label={translate('seasonForm.movePlayer', {name: player.displayName})}
        onPress={onPress}
        style={styles.playerButton}>
        <PlayerLabel player={player}>
          {player.level !== null && <Badge label={formatLevel(player.level)} />}
        </PlayerLabel>
      </Touchable>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID={`drag-handle-${player.profileId}`}>
          <DragHandle />
        </View>
      </GestureDetector>
      {isDropTarget && (
        <View style={styles.dropCover}>
          <View style={styles.dropTarget}>
            <Text variant="label" color="primaryText">
              {translate('seasonForm.dropHere')}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

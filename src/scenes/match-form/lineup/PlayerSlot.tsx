import type {Player} from '@tramline/domain';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/Avatar/Avatar';
import {Icon} from '@/components/Icon/Icon';
import {Column, Row} from '@/components/Layout/Layout';
import {Text} from '@/components/Text/Text';
import {useStyles} from './styles';

const AVATAR_SIZE = 38;
const COMPACT_AVATAR_SIZE = 32;

interface FilledSlotProps {
  player: Player;
  caption: string;
  isCompact: boolean;
}

export function FilledSlot({player, caption, isCompact}: FilledSlotProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.slot}>
      <Avatar player={player} size={isCompact ? COMPACT_AVATAR_SIZE : AVATAR_SIZE} />
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={1}>
          {player.displayName}
        </Text>
        {(!isCompact || player.profileId === null) && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </Column>
    </Row>
  );
}

interface EmptySlotProps {
  label: string;
  isCompact: boolean;
  isInvalid: boolean;
}

export function EmptySlot({label, isCompact, isInvalid}: EmptySlotProps): ReactNode {
  const styles = useStyles();
  const color = isInvalid ? 'danger' : 'primaryText';
  const size = isCompact ? COMPACT_AVATAR_SIZE : AVATAR_SIZE;
  return (
    <Row style={styles.slot}>
      <View
        style={[
          styles.emptyAvatar,
          isInvalid && styles.invalidAvatar,
          {width: size, height: size},
        ]}>
        <Icon icon={Plus} color={color} size={18} />
      </View>
      <Text variant="bodyStrong" color={color} numberOfLines={2}>
        {label}
      </Text>
    </Row>
  );
}

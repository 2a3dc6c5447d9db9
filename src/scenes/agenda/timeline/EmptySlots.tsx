import type {Slot} from '@tramline/domain';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/Icon/Icon';
import {Skeleton} from '@/components/Skeleton/Skeleton';
import {Text} from '@/components/Text/Text';
import {Touchable} from '@/components/Touchable/Touchable';
import {translate} from '@/i18n';
import {parseWallClock} from '@/i18n/groupTime';
import {SLOT_GAP, SLOT_HEIGHT, useStyles} from './styles';

const SKELETON_SLOT_COUNTS = [1, 2, 1, 3, 1, 1];

export function FreeSlot({slot, onPress}: {slot: Slot; onPress: () => void}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={translate('agenda.freeAt', {time: parseWallClock(slot.startsAt).time})}
      onPress={onPress}
      style={[styles.emptySlot, styles.freeSlot]}>
      <Text color="textMuted">{translate('agenda.free')}</Text>
      <Icon icon={Plus} color="primaryText" size={18} />
    </Touchable>
  );
}

export function PastSlot(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.emptySlot}>
      <Text variant="caption" color="textMuted">
        {translate('agenda.past')}
      </Text>
    </View>
  );
}

export function SlotSkeletons(): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {SKELETON_SLOT_COUNTS.map((slotCount, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton height={slotCount * SLOT_HEIGHT - SLOT_GAP} />
        </View>
      ))}
    </View>
  );
}

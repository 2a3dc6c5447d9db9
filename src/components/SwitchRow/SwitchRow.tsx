import type {ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from '@/theme';
import {ListRow} from '../ListRow/ListRow';
import {Touchable} from '../Touchable/Touchable';
import {THUMB_TRAVEL, useStyles} from './styles';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row of a `ListGroup`. The whole row is the switch. */
export function SwitchRow({isOn, isDisabled, onChange, ...rowProps}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: MOTION_DURATION_MS})}],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.onTrack, isDisabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, isOn && styles.onThumb, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
}

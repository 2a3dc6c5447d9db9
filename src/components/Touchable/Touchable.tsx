import type {ReactNode} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {styles} from './styles';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a button role, and feedback while pressed. */
export function Touchable({style, onPress, role = 'button', ...props}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

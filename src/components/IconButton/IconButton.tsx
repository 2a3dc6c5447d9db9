import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {useStyles} from './styles';

const MAX_BADGE_COUNT = 9;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={4}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}>
      <Icon icon={icon} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="small" color="onPrimary">
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

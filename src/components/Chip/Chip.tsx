import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {useStyles} from './styles';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  isSelected?: boolean;
  /** Shows a chevron, for a chip that opens a list of options. */
  hasOptions?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  leading,
  isSelected,
  hasOptions,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={4}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}>
      {leading}
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
      {hasOptions && <Icon icon={ChevronDown} color={color} size={16} />}
    </Touchable>
  );
}

import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme, type ColorName} from '@/theme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {useStyles} from './styles';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  link: 'primaryText',
} satisfies Record<string, ColorName>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  const isLink = variant === 'link';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={4}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && !isLink && styles.secondary,
        style,
      ]}>
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant={size === 'small' || isLink ? 'label' : 'button'}
        color={color}
        numberOfLines={2}
        isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

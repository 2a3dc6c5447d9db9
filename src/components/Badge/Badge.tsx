import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {useTheme, type Tone} from '@/theme';
import {useToneColors} from '../CourtCard/useToneColors';
import {Icon} from '../Icon/Icon';
import {Row} from '../Layout/Layout';
import {Text} from '../Text/Text';
import {styles} from './styles';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({label, tone = 'neutral', icon}: BadgeProps): ReactNode {
  const {colors} = useTheme();
  const {foreground, background} = useToneColors(tone);
  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} color={foreground} size={13} />}
      <Text variant="badge" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {TONES, useTheme, type Tone} from '@/theme';
import {Icon} from '../Icon/Icon';
import {Column, Row} from '../Layout/Layout';
import {Text} from '../Text/Text';
import {styles} from './styles';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  /** Several messages are shown one below the other, each with the icon. */
  message: string | string[];
}

export function Banner({tone, icon, message}: BannerProps): ReactNode {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <Column
      accessible
      role="alert"
      aria-live="polite"
      gap="sm"
      style={[styles.banner, {backgroundColor: colors[background]}]}>
      {[message].flat().map(line => (
        <Row key={line}>
          <Icon icon={icon} color={foreground} size={18} />
          <Text variant="notice" color={foreground} style={styles.message}>
            {line}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

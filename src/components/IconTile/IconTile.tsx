import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme, type Tone} from '@/theme';
import {useToneColors} from '../CourtCard/useToneColors';
import {Icon} from '../Icon/Icon';
import {styles} from './styles';

export function IconTile({icon, tone = 'neutral'}: {icon: LucideIcon; tone?: Tone}): ReactNode {
  const {colors} = useTheme();
  const {foreground, background} = useToneColors(tone);
  return (
    <View style={[styles.tile, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

import type {LucideIcon} from 'lucide-react-native';
import type {Tone} from '@/theme';

export interface Shortcut {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

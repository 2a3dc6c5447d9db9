import type {Movement} from '@tramline/domain';
import type {LucideIcon} from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import type {Tone} from '@/theme';

export const MOVEMENT_APPEARANCES: Record<Movement, {icon: LucideIcon; tone: Tone}> = {
  up: {icon: ArrowUp, tone: 'primary'},
  down: {icon: ArrowDown, tone: 'danger'},
  stay: {icon: Equal, tone: 'neutral'},
};

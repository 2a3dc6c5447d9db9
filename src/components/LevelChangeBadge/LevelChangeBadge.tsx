import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactNode} from 'react';
import {computeShownDifference, formatLevelDifference, type LevelTransition} from '@/i18n/numbers';
import {Badge, type BadgeProps} from '../Badge/Badge';

interface LevelChangeBadgeProps extends LevelTransition {
  /** Such as `in 30 days`. Absent for the change of one match. */
  period?: string;
}

function getAppearance(difference: number): Omit<BadgeProps, 'label'> {
  if (difference === 0) {
    return {tone: 'neutral'};
  }
  return difference > 0
    ? {tone: 'primary', icon: TrendingUp}
    : {tone: 'danger', icon: TrendingDown};
}

export function LevelChangeBadge({period, ...transition}: LevelChangeBadgeProps): ReactNode {
  const difference = computeShownDifference(transition);
  const {tone, icon} = getAppearance(difference);
  const label = formatLevelDifference(difference);
  return period ? (
    <Badge tone={tone} icon={icon} label={`${label} ${period}`} />
  ) : (
    <Badge tone={tone} label={label} />
  );
}

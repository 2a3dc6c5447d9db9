import type {Movement} from '@tramline/domain';
import type {ReactNode} from 'react';
import {Icon} from '@/components/Icon/Icon';
import {TONES} from '@/theme';
import {MOVEMENT_APPEARANCES} from './movementAppearance';

export function MovementArrow({movement}: {movement: Movement | null}): ReactNode {
  if (movement !== 'up' && movement !== 'down') {
    return null;
  }
  const {icon, tone} = MOVEMENT_APPEARANCES[movement];
  return <Icon icon={icon} color={TONES[tone].foreground} size={14} />;
}

import type {Group} from '@tramline/domain';
import type {ReactNode} from 'react';

// PLACEHOLDER
export function BookingRulesRow(_props: {group: Group}): ReactNode {
  return null;
}

import type {Group} from '@tramline/domain';
import type {ReactNode} from 'react';

// PLACEHOLDER
export function ManageCourtsRow(_props: {group: Group}): ReactNode {
  return null;
}

import type {Group} from '@tramline/domain';
import type {ReactNode} from 'react';

// PLACEHOLDER
export function ManageSeasonsRow(_props: {group: Group}): ReactNode {
  return null;
}

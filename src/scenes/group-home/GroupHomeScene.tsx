import type {ReactNode} from 'react';

// PLACEHOLDER
export function GroupHomeScene(): ReactNode {
  return null;
}

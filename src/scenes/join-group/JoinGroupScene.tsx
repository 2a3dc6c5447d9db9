import type {ReactNode} from 'react';

// PLACEHOLDER
export function JoinGroupScene(): ReactNode {
  return null;
}

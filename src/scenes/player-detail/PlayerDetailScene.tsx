import type {ReactNode} from 'react';

// PLACEHOLDER
export function PlayerDetailScene(): ReactNode {
  return null;
}

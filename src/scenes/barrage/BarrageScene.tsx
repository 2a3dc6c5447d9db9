import type {ReactNode} from 'react';

// PLACEHOLDER
export function BarrageScene(): ReactNode {
  return null;
}

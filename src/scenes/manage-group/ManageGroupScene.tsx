import type {ReactNode} from 'react';

// PLACEHOLDER
export function ManageGroupScene(): ReactNode {
  return null;
}

import type {Shortcut} from './types';

// PLACEHOLDER
export function useDivisionShortcut(): Shortcut | null {
  return null;
}

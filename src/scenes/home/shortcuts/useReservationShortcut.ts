import type {Shortcut} from './types';

// PLACEHOLDER
export function useReservationShortcut(): Shortcut | null {
  return null;
}

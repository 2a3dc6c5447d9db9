import type {ReactNode} from 'react';

// PLACEHOLDER
export function ReservationDetailScene(): ReactNode {
  return null;
}

import type {Routes, ServerState} from './types';

// PLACEHOLDER
export function createReservationRoutes(_state: ServerState): Routes {
  return {};
}

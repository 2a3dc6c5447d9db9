import type {Routes, ServerState} from './types';

// PLACEHOLDER
export function createSeasonRoutes(_state: ServerState): Routes {
  return {};
}

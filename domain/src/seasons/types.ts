import type {RegisteredPlayer} from '../common/types';

// PLACEHOLDER
export type SeasonErrorCode = never;

export interface CurrentDivision {
  rank: number;
  name: string;
}

/** One of the caller's fixtures that has no result yet, in an active season. */
export interface OpenFixture {
  id: string;
  groupId: string;
  opponent: RegisteredPlayer;
}

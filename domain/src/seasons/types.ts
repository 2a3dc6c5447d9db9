import type {RegisteredPlayer} from '../common/types';
import type {Match} from '../matches/types';
import type {Score, Side} from '../score/types';
import type {SeasonSettings} from './schemas';

export type SeasonErrorCode =
  | 'season_dates_invalid'
  | 'season_player_repeated'
  | 'season_player_not_member'
  | 'division_too_large'
  | 'division_too_small'
  | 'movement_zones_overlap'
  | 'draft_limit_reached'
  | 'active_season_exists'
  | 'season_not_started'
  | 'season_already_started'
  | 'season_closed'
  | 'unconfirmed_results'
  | 'fixture_mismatch'
  | 'fixture_taken'
  | 'fixture_season_closed'
  | 'fixture_player_withdrawn'
  | 'match_frozen';

export type SeasonStatus = 'draft' | 'active' | 'closed';
export type FixtureStatus = 'open' | 'played' | 'walkover';
export type Movement = 'up' | 'down' | 'stay';

export interface SeasonSummary extends SeasonSettings {
  id: string;
  groupId: string;
  status: SeasonStatus;
  divisionCount: number;
}

export interface DivisionEntry {
  /** Has no photo and no level once the player has left the group. */
  player: RegisteredPlayer;
  divisionRank: number;
  /** The position in the division's seeding order, from 1. */
  seed: number;
  isWithdrawn: boolean;
}

export interface FixtureMatch
  extends Score, Pick<Match, 'id' | 'version' | 'status' | 'createdBy' | 'winnerSide'> {
  /** The side on which the fixture's `player1` plays in the match. */
  player1Side: Side;
}

export interface Pairing {
  divisionRank: number;
  /** The suggested order of play, from 1. Nobody has two fixtures in one round. */
  round: number;
  player1Id: string;
  player2Id: string;
}

export interface FixtureRecord extends Pairing {
  id: string;
  walkoverWinnerId: string | null;
  match: FixtureMatch | null;
}

/** A season as it is stored. `buildSeason` derives the rest. */
export interface SeasonRecord extends SeasonSummary {
  entries: DivisionEntry[];
  fixtures: FixtureRecord[];
}

export interface Fixture extends Pick<FixtureRecord, 'id' | 'divisionRank' | 'round' | 'match'> {
  player1: RegisteredPlayer;
  player2: RegisteredPlayer;
  /** `played` as soon as it has a match, confirmed or not. */
  status: FixtureStatus;
  matchId: string | null;
  /** Null until the result counts: it is a walkover or a confirmed match. */
  winnerId: string | null;
}

export interface Standing extends Omit<DivisionEntry, 'divisionRank'> {
  rank: number;
  playedCount: number;
  wins: number;
  losses: number;
  points: number;
  setDifference: number;
  gameDifference: number;
  /** What this rank earns when the season closes. Null for a withdrawn player. */
  movementZone: Movement | null;
  /** `movementZone` once the season is closed, and null before. */
  movement: Movement | null;
}

export interface CurrentDivision {
  rank: number;
  name: string;
}

export interface Division extends CurrentDivision {
  standings: Standing[];
  fixtures: Fixture[];
}

export interface Season extends SeasonSummary {
  divisions: Division[];
}

/** A fixture and the season that it belongs to. */
export interface FixtureSummary {
  id: string;
  groupId: string;
  seasonId: string;
  seasonName: string;
  seasonStatus: SeasonStatus;
  divisionRank: number;
  playerIds: string[];
}

/** One of the caller's fixtures that has no result yet, in an active season. */
export interface OpenFixture extends FixtureSummary {
  opponent: RegisteredPlayer;
}

/** The caller's division in a group's active season. */
export interface OwnDivision extends CurrentDivision {
  groupId: string;
  seasonId: string;
  seasonName: string;
  /** The caller's rank in the standings. Null until the division has a result. */
  standingRank: number | null;
}

import {isFixturePlayable, isFixturePlayer} from './fixtures';
import type {Division, Fixture, Season, SeasonSummary, Standing} from './types';

export interface PlayerProgress extends Standing {
  divisionRank: number;
  /** The fixtures that the player still has to play. */
  openCount: number;
}

/** Returns the active season, or else the last closed one. `seasons` is in the API's order. */
export function findLatestSeason(seasons: SeasonSummary[]): SeasonSummary | undefined {
  return seasons.find(season => season.status !== 'draft');
}

export function findStanding(division: Division, profileId: string): Standing | undefined {
  return division.standings.find(({player}) => player.profileId === profileId);
}

export function findPlayerDivision(season: Season, profileId: string): Division | undefined {
  return season.divisions.find(division => findStanding(division, profileId));
}

export function listPlayerFixtures(division: Division, profileId: string): Fixture[] {
  return division.fixtures.filter(fixture => isFixturePlayer(fixture, profileId));
}

/** Returns every player of the season, those with most fixtures left first. */
export function listPlayerProgress(season: Season): PlayerProgress[] {
  return season.divisions
    .flatMap(division =>
      division.standings.map(standing => {
        const fixtures = listPlayerFixtures(division, standing.player.profileId);
        const openCount = fixtures.filter(fixture => isFixturePlayable(season, fixture)).length;
        return {...standing, divisionRank: division.rank, openCount};
      }),
    )
    .sort((first, second) => second.openCount - first.openCount);
}

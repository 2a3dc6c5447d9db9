import type {RegisteredPlayer} from '../common/types';
import {createMatchPlayer, listProfileIds} from '../matches/players';
import type {MatchInput} from '../matches/schemas';
import type {Match, MatchPlayer} from '../matches/types';
import {getOppositeSide} from '../score/setScore';
import type {Side} from '../score/types';
import type {Fixture, FixtureMatch, FixtureSummary, Season} from './types';

export function listFixturePlayerIds({player1, player2}: Fixture): string[] {
  return [player1.profileId, player2.profileId];
}

export function isFixturePlayer({player1, player2}: Fixture, profileId: string): boolean {
  return player1.profileId === profileId || player2.profileId === profileId;
}

/** `profileId` must be one of the fixture's players. */
export function getFixtureOpponent(fixture: Fixture, profileId: string): RegisteredPlayer {
  return fixture.player1.profileId === profileId ? fixture.player2 : fixture.player1;
}

/** Returns the side on which one of the fixture's players plays in its match. */
export function getFixtureSide(fixture: Fixture, match: FixtureMatch, profileId: string): Side {
  return fixture.player1.profileId === profileId
    ? match.player1Side
    : getOppositeSide(match.player1Side);
}

/** Returns both players with their sides in the fixture's match. Without a match, `player1` is side 1. */
export function listFixtureSides({player1, player2, match}: Fixture): MatchPlayer[] {
  const side = match?.player1Side ?? 1;
  return [createMatchPlayer(side, player1), createMatchPlayer(getOppositeSide(side), player2)];
}

export function listSeasonFixtures(season: Season): Fixture[] {
  return season.divisions.flatMap(division => division.fixtures);
}

/** Returns the fixtures whose match is pending or disputed. */
export function listUnconfirmedFixtures(season: Season): Fixture[] {
  return listSeasonFixtures(season).filter(({match}) => match && match.status !== 'confirmed');
}

/** Counts the walkovers and the confirmed matches. */
export function countDecidedFixtures(fixtures: Fixture[]): number {
  return fixtures.filter(fixture => fixture.winnerId !== null).length;
}

/** Returns those of the fixture's players who have not been withdrawn. */
export function listRemainingPlayerIds(season: Season, fixture: Fixture): string[] {
  return season.divisions[fixture.divisionRank - 1]!.standings.filter(
    ({player, isWithdrawn}) => !isWithdrawn && isFixturePlayer(fixture, player.profileId),
  ).map(({player}) => player.profileId);
}

/** Whether the fixture can still take a match. */
export function isFixturePlayable(season: Season, fixture: Fixture): boolean {
  return (
    season.status === 'active' &&
    fixture.status === 'open' &&
    listRemainingPlayerIds(season, fixture).length === 2
  );
}

/** A fixture takes a singles match between exactly its two players, in its group. */
export function fitsFixture(
  match: Pick<MatchInput | Match, 'format' | 'groupId' | 'players'>,
  fixture: Pick<FixtureSummary, 'groupId' | 'playerIds'>,
): boolean {
  const profileIds = listProfileIds(match.players);
  return (
    match.format === 'singles' &&
    match.groupId === fixture.groupId &&
    fixture.playerIds.every(playerId => profileIds.includes(playerId))
  );
}

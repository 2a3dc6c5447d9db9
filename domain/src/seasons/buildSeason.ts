import type {RegisteredPlayer} from '../common/types';
import {listMovementZones} from './movement';
import {computeSortedTotals} from './standings';
import type {
  Division,
  DivisionEntry,
  Fixture,
  FixtureRecord,
  FixtureStatus,
  Season,
  SeasonRecord,
  SeasonSummary,
} from './types';

/** For API clients. The app translates the rank instead. */
export function getDivisionName(rank: number): string {
  return `Division ${rank}`;
}

function getFixtureStatus({walkoverWinnerId, match}: FixtureRecord): FixtureStatus {
  if (walkoverWinnerId) {
    return 'walkover';
  }
  return match ? 'played' : 'open';
}

function getWinnerId({
  player1Id,
  player2Id,
  walkoverWinnerId,
  match,
}: FixtureRecord): string | null {
  if (match?.status === 'confirmed') {
    return match.winnerSide === match.player1Side ? player1Id : player2Id;
  }
  return walkoverWinnerId;
}

function buildFixture(record: FixtureRecord, playersById: Map<string, RegisteredPlayer>): Fixture {
  return {
    id: record.id,
    divisionRank: record.divisionRank,
    round: record.round,
    player1: playersById.get(record.player1Id)!,
    player2: playersById.get(record.player2Id)!,
    status: getFixtureStatus(record),
    winnerId: getWinnerId(record),
    matchId: record.match?.id ?? null,
    match: record.match,
  };
}

function buildDivision(
  season: SeasonSummary,
  rank: number,
  entries: DivisionEntry[],
  fixtureRecords: FixtureRecord[],
): Division {
  const playersById = new Map(entries.map(({player}) => [player.profileId, player]));
  const fixtures = fixtureRecords.map(record => buildFixture(record, playersById));

  const zones = listMovementZones(season, rank, entries.length);
  const standings = computeSortedTotals(season, entries, fixtures).map((totals, index) => {
    const movementZone = totals.isWithdrawn ? null : zones[index]!;
    const movement = season.status === 'closed' ? movementZone : null;
    return {rank: index + 1, ...totals, movementZone, movement};
  });
  return {rank, name: getDivisionName(rank), standings, fixtures};
}

/** Derives every division's standings from its fixtures. */
export function buildSeason({entries, fixtures, ...summary}: SeasonRecord): Season {
  const divisions = Array.from({length: summary.divisionCount}, (_, index) => {
    const rank = index + 1;
    const isInDivision = (item: {divisionRank: number}): boolean => item.divisionRank === rank;
    return buildDivision(
      summary,
      rank,
      entries.filter(isInDivision),
      fixtures.filter(isInDivision),
    );
  });
  return {...summary, divisions};
}

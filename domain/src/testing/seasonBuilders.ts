import type {RegisteredPlayer} from '../common/types';
import {computeWinnerSide} from '../score/matchScore';
import type {Score} from '../score/types';
import type {SeasonInput} from '../seasons/schemas';
import type {FixtureRecord, SeasonRecord} from '../seasons/types';
import {parseSets} from './builders';

/** The profile id is also the name. */
export function buildSeasonPlayer(profileId: string, level = 3.5): RegisteredPlayer {
  return {profileId, displayName: profileId, photoKey: null, level};
}

/** Each character of a division's string is a profile id, as in `['ABCD', 'EFGH']`. */
export function buildSeasonInput(
  divisions: Iterable<string>[],
  overrides: Partial<SeasonInput> = {},
): SeasonInput {
  return {
    name: 'Summer',
    startsOn: '2026-06-01',
    endsOn: '2026-08-31',
    playersPerDivision: 12,
    winPoints: 3,
    lossPoints: 1,
    walkoverPoints: 3,
    promotionCount: 1,
    relegationCount: 1,
    divisions: divisions.map(profileIds => [...profileIds]),
    ...overrides,
  };
}

export function buildSeasonRecord(
  profileIdsByDivision: Iterable<string>[],
  overrides: Partial<SeasonRecord> = {},
): SeasonRecord {
  const {divisions, ...settings} = buildSeasonInput(profileIdsByDivision);
  const entries = divisions.flatMap((profileIds, divisionIndex) =>
    profileIds.map((profileId, index) => ({
      player: buildSeasonPlayer(profileId),
      divisionRank: divisionIndex + 1,
      seed: index + 1,
      isWithdrawn: false,
    })),
  );
  return {
    ...settings,
    id: 'season',
    groupId: 'group',
    status: 'active',
    divisionCount: divisions.length,
    entries,
    fixtures: [],
    ...overrides,
  };
}

/** Parses `A B 6-4 6-3`, with A's games first. `A B` is a walkover for A; `retired` marks B's retirement. */
export function parseFixture(text: string, divisionRank = 1): FixtureRecord {
  const [player1Id, player2Id] = text.split(' ') as [string, string];
  const fixture = {id: text, divisionRank, round: 1, player1Id, player2Id};
  const retiredSide = text.endsWith('retired') ? 2 : null;
  const score: Score = {scoring: 'bo3', sets: parseSets(text), retiredSide};
  const winnerSide = computeWinnerSide(score);
  return {
    ...fixture,
    walkoverWinnerId: winnerSide ? null : player1Id,
    match: winnerSide && {
      ...score,
      id: text,
      version: 1,
      status: 'confirmed',
      createdBy: player1Id,
      winnerSide,
      player1Side: 1,
    },
  };
}

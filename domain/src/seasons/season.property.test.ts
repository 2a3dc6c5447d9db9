import fc from 'fast-check';
import {buildSeasonRecord, parseFixture} from '../testing/seasonBuilders';
import {buildSeason} from './buildSeason';
import {listNextDivisions} from './movement';
import {buildPairings} from './roundRobin';

const RUN_OPTIONS = {seed: 2_027, numRuns: 100};
// Few distinct results make ties frequent. The empty one is a walkover, and null an open fixture.
const RESULTS = ['6-4 6-4', '4-6 4-6', '6-4 4-6 6-4', '6-4 0-6 4-6', '', null];

const divisionsArbitrary = fc
  .array(fc.integer({min: 4, max: 12}), {minLength: 1, maxLength: 10})
  .map(sizes =>
    sizes.map((size, divisionIndex) =>
      Array.from({length: size}, (_, index) => `d${divisionIndex}p${index}`),
    ),
  );

const recordArbitrary = fc
  .record({
    divisions: divisionsArbitrary,
    results: fc.array(fc.constantFrom(...RESULTS), {minLength: 1, maxLength: 67, size: 'max'}),
    promotionCount: fc.integer({min: 0, max: 3}),
    relegationCount: fc.integer({min: 0, max: 3}),
  })
  .map(({divisions, results, ...movementCounts}) => {
    const fixtures = buildPairings(divisions).flatMap(
      ({divisionRank, player1Id, player2Id}, index) => {
        const result = results[index % results.length];
        return result === null
          ? []
          : parseFixture(`${player1Id} ${player2Id} ${result}`, divisionRank);
      },
    );
    return buildSeasonRecord(divisions, {status: 'closed', fixtures, ...movementCounts});
  });

function listStandings(record) {
  return buildSeason(record).divisions.map(division => division.standings);
}

it('pairs each two players of a division exactly once', () => {
  const property = fc.property(divisionsArbitrary, divisions => {
    const expectedPairs = divisions.flatMap(ids =>
      ids.flatMap((id, index) => ids.slice(index + 1).map(otherId => [id, otherId].sort().join())),
    );

    const pairs = buildPairings(divisions).map(({player1Id, player2Id}) =>
      [player1Id, player2Id].sort().join(),
    );

    expect(pairs.sort()).toEqual(expectedPairs.sort());
  });
  fc.assert(property, RUN_OPTIONS);
});

it('gives nobody two fixtures in one round', () => {
  const property = fc.property(divisionsArbitrary, divisions => {
    const keys = buildPairings(divisions).flatMap(({round, player1Id, player2Id}) => [
      `${round} ${player1Id}`,
      `${round} ${player2Id}`,
    ]);

    expect(new Set(keys).size).toBe(keys.length);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('derives the same standings from any order of results and entries', () => {
  const shuffledArbitrary = recordArbitrary.chain(record =>
    fc.record({
      record: fc.constant(record),
      fixtures: fc.shuffledSubarray(record.fixtures, {minLength: record.fixtures.length}),
      entries: fc.shuffledSubarray(record.entries, {minLength: record.entries.length}),
    }),
  );
  const property = fc.property(shuffledArbitrary, ({record, fixtures, entries}) => {
    expect(listStandings({...record, fixtures, entries})).toEqual(listStandings(record));
  });
  fc.assert(property, RUN_OPTIONS);
});

it('loses and duplicates nobody when players move', () => {
  const property = fc.property(recordArbitrary, record => {
    const nextDivisions = listNextDivisions(buildSeason(record));

    const assignedIds = nextDivisions
      .filter(({divisionRank}) => divisionRank >= 1 && divisionRank <= record.divisionCount)
      .map(({profileId}) => profileId);
    expect(assignedIds.sort()).toEqual(record.entries.map(({player}) => player.profileId).sort());
  });
  fc.assert(property, RUN_OPTIONS);
});

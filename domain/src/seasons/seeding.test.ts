import {buildSeasonPlayer, buildSeasonRecord} from '../testing/seasonBuilders';
import {buildSeason} from './buildSeason';
import {seedByLevel, seedByMovement} from './seeding';

/** Each player is stronger than the one before. */
function buildPlayers(profileIds: string) {
  return [...profileIds].map((profileId, index) => buildSeasonPlayer(profileId, 2 + index / 10));
}

function formatDivisions(divisions: string[][]) {
  return divisions.map(profileIds => profileIds.join(''));
}

describe('seedByLevel', () => {
  it.each([
    ['ABCDEFGH', 2, ['HGFE', 'DCBA']],
    ['ABCDEFGH', 3, ['HGF', 'EDC', 'BA']],
    ['A', 2, ['A', '']],
  ])('splits %s into %i divisions', (profileIds, divisionCount, expectedDivisions) => {
    const divisions = seedByLevel(buildPlayers(profileIds), divisionCount);

    expect(formatDivisions(divisions)).toEqual(expectedDivisions);
  });
});

describe('seedByMovement', () => {
  const previousSeason = buildSeason(buildSeasonRecord(['ABCD', 'EFGH'], {status: 'closed'}));

  it.each([
    ['swaps the promoted and the relegated player', 'ABCDEFGH', 2, ['ABCE', 'DFGH']],
    ['omits a player who is not chosen', 'BCDEFGH', 2, ['BCE', 'DFGH']],
    ['appends newcomers by level', 'ABCDEFGHXY', 2, ['ABCE', 'DFGHYX']],
    ['puts newcomers in an added division', 'ABCDEFGHXY', 3, ['ABCE', 'DFGH', 'YX']],
    ['merges a removed division into the bottom one', 'ABCDEFGH', 1, ['ABCDEFGH']],
  ])('%s', (_description, profileIds, divisionCount, expectedDivisions) => {
    const divisions = seedByMovement(buildPlayers(profileIds), divisionCount, previousSeason);

    expect(formatDivisions(divisions)).toEqual(expectedDivisions);
  });
});

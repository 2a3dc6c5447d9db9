import {computeSetDifference, computeSetWinners} from '../score/matchScore';
import {getGames, getOppositeSide} from '../score/setScore';
import type {Score, Side} from '../score/types';
import {getFixtureOpponent, getFixtureSide, isFixturePlayer} from './fixtures';
import type {SeasonSettings} from './schemas';
import type {DivisionEntry, Fixture, Standing} from './types';

type PointRules = Pick<SeasonSettings, 'winPoints' | 'lossPoints' | 'walkoverPoints'>;
type Totals = Omit<Standing, 'rank' | 'movementZone' | 'movement'>;

/** The unfinished set of a retirement counts for nobody. */
function computeGameDifference(score: Score, side: Side): number {
  const setWinners = computeSetWinners(score);
  return score.sets
    .filter((_, setIndex) => setWinners[setIndex] !== null)
    .reduce((sum, set) => sum + getGames(set, side) - getGames(set, getOppositeSide(side)), 0);
}

function getPoints(rules: PointRules, fixture: Fixture, isWinner: boolean): number {
  if (fixture.status === 'walkover') {
    return isWinner ? rules.walkoverPoints : 0;
  }
  return isWinner ? rules.winPoints : rules.lossPoints;
}

function computeTotals(rules: PointRules, entry: DivisionEntry, results: Fixture[]): Totals {
  const {player, seed, isWithdrawn} = entry;
  const ownResults = results.filter(fixture => isFixturePlayer(fixture, player.profileId));
  const sums = {wins: 0, losses: 0, points: 0, setDifference: 0, gameDifference: 0};
  for (const fixture of ownResults) {
    const isWinner = fixture.winnerId === player.profileId;
    sums[isWinner ? 'wins' : 'losses'] += 1;
    sums.points += getPoints(rules, fixture, isWinner);
    if (fixture.match) {
      const side = getFixtureSide(fixture, fixture.match, player.profileId);
      sums.setDifference += computeSetDifference(fixture.match, side);
      sums.gameDifference += computeGameDifference(fixture.match, side);
    }
  }
  return {player, seed, isWithdrawn, playedCount: ownResults.length, ...sums};
}

function compareTotals(first: Totals, second: Totals): number {
  return (
    Number(first.isWithdrawn) - Number(second.isWithdrawn) ||
    second.points - first.points ||
    second.wins - first.wins ||
    second.setDifference - first.setDifference
  );
}

/** Counts wins among all the tied players, since comparing them in pairs can form a cycle. */
function countHeadToHeadWins(own: Totals, allTotals: Totals[], results: Fixture[]): number {
  const {profileId} = own.player;
  const tiedIds = allTotals
    .filter(other => compareTotals(own, other) === 0)
    .map(other => other.player.profileId);
  return results.filter(
    fixture =>
      fixture.winnerId === profileId &&
      tiedIds.includes(getFixtureOpponent(fixture, profileId).profileId),
  ).length;
}

/** Returns the totals of a division's players, best first. */
export function computeSortedTotals(
  rules: PointRules,
  entries: DivisionEntry[],
  fixtures: Fixture[],
): Totals[] {
  const results = fixtures.filter(fixture => fixture.winnerId !== null);
  const allTotals = entries.map(entry => computeTotals(rules, entry, results));
  return allTotals
    .map(totals => ({totals, headToHeadWins: countHeadToHeadWins(totals, allTotals, results)}))
    .sort(
      (first, second) =>
        compareTotals(first.totals, second.totals) ||
        second.headToHeadWins - first.headToHeadWins ||
        second.totals.gameDifference - first.totals.gameDifference ||
        first.totals.seed - second.totals.seed,
    )
    .map(({totals}) => totals);
}

import {normalizeName} from '../common/names';
import type {RegisteredPlayer} from '../common/types';

export const RANKING_POINTS = {win: 3, loss: 1};
export const PODIUM_SIZE = 3;

/** A member's totals over the group's confirmed matches without guests. */
export interface RankingTotals {
  player: RegisteredPlayer;
  wins: number;
  losses: number;
  setDifference: number;
}

export interface RankingEntry extends RankingTotals {
  rank: number;
  points: number;
}

function computePoints({wins, losses}: RankingTotals): number {
  return wins * RANKING_POINTS.win + losses * RANKING_POINTS.loss;
}

function compareResults(first: RankingTotals, second: RankingTotals): number {
  return (
    computePoints(second) - computePoints(first) ||
    second.wins - first.wins ||
    second.setDifference - first.setDifference
  );
}

function compareNames(first: RankingTotals, second: RankingTotals): number {
  return normalizeName(first.player.displayName).localeCompare(
    normalizeName(second.player.displayName),
  );
}

/** Tied members share a rank, and the following ranks are skipped: 1, 2, 2, 4. */
export function computeRanking(memberTotals: RankingTotals[]): RankingEntry[] {
  const sortedTotals = [...memberTotals].sort(
    (first, second) => compareResults(first, second) || compareNames(first, second),
  );
  const entries: RankingEntry[] = [];
  for (const totals of sortedTotals) {
    const previousEntry = entries[entries.length - 1];
    const isTied = previousEntry && compareResults(previousEntry, totals) === 0;
    const rank = isTied ? previousEntry.rank : entries.length + 1;
    entries.push({rank, points: computePoints(totals), ...totals});
  }
  return entries;
}

/** Whether each of the top three ranks belongs to exactly one member. */
export function hasPodium(entries: Pick<RankingEntry, 'rank'>[]): boolean {
  return (
    entries.length >= PODIUM_SIZE &&
    entries.slice(0, PODIUM_SIZE + 1).every(({rank}, index) => rank === index + 1)
  );
}

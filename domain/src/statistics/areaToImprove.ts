import {MATCH_FORMATS} from '../matches';
import {countResults} from './results';
import {OPPONENT_BANDS, type AreaToImprove, type Breakdowns, type WinLoss} from './types';

export const MIN_AREA_RESULT_COUNT = 5;

/** Compares unrounded rates. Of two equal rates, the one with more results is better evidence. */
function compareWeakestFirst(first: WinLoss, second: WinLoss): number {
  return (
    first.wins / countResults(first) - second.wins / countResults(second) ||
    countResults(second) - countResults(first)
  );
}

export function findAreaToImprove(breakdowns: Breakdowns): AreaToImprove | null {
  const {formats, opponentBands, tiebreaks, decidingSets, headToHeads} = breakdowns;
  const areas: AreaToImprove[] = [
    ...MATCH_FORMATS.map(category => ({category, ...formats[category]})),
    ...OPPONENT_BANDS.map(category => ({category, ...opponentBands[category]})),
    {category: 'tiebreaks', ...tiebreaks},
    {category: 'decidingSets', ...decidingSets},
    ...headToHeads.map(headToHead => ({category: 'headToHead' as const, ...headToHead})),
  ];
  const eligibleAreas = areas.filter(area => countResults(area) >= MIN_AREA_RESULT_COUNT);
  return eligibleAreas.sort(compareWeakestFirst)[0] ?? null;
}

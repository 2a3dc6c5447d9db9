import {computeWinProbability, parseStreak, type LevelChange, type Streak} from '@tramline/domain';
import moment from 'moment';
import {translate} from '.';

const NO_VALUE = '—';

export type LevelTransition = Pick<LevelChange, 'levelBefore' | 'levelAfter'>;

/** A level has four decimals. Rounding them as an integer avoids toFixed's 3.505 → 3.50. */
function convertToHundredths(level: number): number {
  return Math.round(Math.round(level * 10_000) / 100);
}

/** Tennis levels are written with a point in both languages. */
export function formatLevel(level: number): string {
  return (convertToHundredths(level) / 100).toFixed(2);
}

/** Subtracts the levels as they are shown, so that the figures on a screen add up. */
export function computeShownDifference({levelBefore, levelAfter}: LevelTransition): number {
  return (convertToHundredths(levelAfter) - convertToHundredths(levelBefore)) / 100;
}

/** `+0.05`, `−0.05` or `0.00` */
export function formatLevelDifference(difference: number): string {
  const sign = difference > 0 ? '+' : '−';
  return (difference === 0 ? '' : sign) + formatLevel(Math.abs(difference));
}

/** `3.82 to 3.77` */
export function formatLevelTransition({levelBefore, levelAfter}: LevelTransition): string {
  return translate('statistics.levels.transition', {
    levelBefore: formatLevel(levelBefore),
    levelAfter: formatLevel(levelAfter),
  });
}

/** No result is certain, so the chance never rounds to 0% or 100%. */
export function formatWinChance(levelGap: number): string {
  const percent = Math.min(99, Math.max(1, Math.round(computeWinProbability(levelGap) * 100)));
  return translate('statistics.levels.winChance', {percent});
}

/** `3.82 to 3.77 · 53% chance to win` */
export function describeLevelChange(change: LevelChange): string {
  return `${formatLevelTransition(change)} · ${formatWinChance(change.levelGap)}`;
}

export function formatRate(winRate: number | null): string {
  return winRate === null ? NO_VALUE : `${winRate}%`;
}

export function formatStreak(streak: Streak | null): string {
  if (!streak) {
    return NO_VALUE;
  }
  const {result, matchCount} = parseStreak(streak);
  return `${translate(`match.resultLetter.${result}`)}${matchCount}`;
}

/** `2nd` */
export function formatOrdinal(rank: number): string {
  return moment.localeData().ordinal(rank);
}

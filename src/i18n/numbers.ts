import moment from 'moment';

/** Tennis levels are written with a point in both languages. */
export function formatLevel(level: number): string {
  // A level has four decimals. Rounding them as an integer avoids toFixed's 3.505 → 3.50.
  return (Math.round(Math.round(level * 10_000) / 100) / 100).toFixed(2);
}

/** `2nd` */
export function formatOrdinal(rank: number): string {
  return moment.localeData().ordinal(rank);
}

import {getGames, getOppositeSide, getSetKind, getTiebreakPoints} from './setScore';
import type {Score, SetKind, SetScore, Side} from './types';

/** Formats a set with `firstSide` first: `6–4`, `7–6 (7–5)`, or `10–8` for a match tiebreak. */
function formatSet(set: SetScore, kind: SetKind, firstSide: Side): string {
  const secondSide = getOppositeSide(firstSide);
  const games = `${getGames(set, firstSide)}–${getGames(set, secondSide)}`;
  if (set.side1TiebreakPoints === null || set.side2TiebreakPoints === null) {
    return games;
  }
  const points = `${getTiebreakPoints(set, firstSide)}–${getTiebreakPoints(set, secondSide)}`;
  return kind === 'matchTiebreak' ? points : `${games} (${points})`;
}

export function formatScore(
  {scoring, sets}: Pick<Score, 'scoring' | 'sets'>,
  firstSide: Side,
): string {
  return sets.map((set, index) => formatSet(set, getSetKind(scoring, index), firstSide)).join(', ');
}

/** Returns what a scoreboard cell shows: games with raised tiebreak points, or a match tiebreak's points. */
export function getSetDisplay(
  set: SetScore,
  kind: SetKind,
  side: Side,
): {value: number; superscript: number | null} {
  const points = getTiebreakPoints(set, side);
  return kind === 'matchTiebreak'
    ? {value: points ?? 0, superscript: null}
    : {value: getGames(set, side), superscript: points};
}

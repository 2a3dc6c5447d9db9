import type {Scoring, SetErrorCode, SetKind, SetScore, Side} from './types';

export const MAX_TIEBREAK_POINTS = 99;
/** The games that each side has when the tiebreak starts. A match tiebreak starts at 0–0. */
const TIEBREAK_GAMES: Record<SetKind, number> = {standard: 6, pro: 8, matchTiebreak: 0};
export const TARGET_TIEBREAK_POINTS: Record<SetKind, number> = {
  standard: 7,
  pro: 7,
  matchTiebreak: 10,
};
const WINNING_MARGIN = 2;

export type SetOutcome =
  | {state: 'complete'; winnerSide: Side}
  | {state: 'unfinished'}
  | {state: 'invalid'; code: SetErrorCode};

/** What the games alone say about a set. */
export type GamesState = 'inPlay' | 'inTiebreak' | 'wonOnGames' | 'wonOnTiebreak' | 'unreachable';

export function getOppositeSide(side: Side): Side {
  return side === 1 ? 2 : 1;
}

export function getGames(set: SetScore, side: Side): number {
  return side === 1 ? set.side1Games : set.side2Games;
}

export function getTiebreakPoints(set: SetScore, side: Side): number | null {
  return side === 1 ? set.side1TiebreakPoints : set.side2TiebreakPoints;
}

export function swapSetSides(set: SetScore): SetScore {
  return {
    side1Games: set.side2Games,
    side2Games: set.side1Games,
    side1TiebreakPoints: set.side2TiebreakPoints,
    side2TiebreakPoints: set.side1TiebreakPoints,
  };
}

export function getSetKind(scoring: Scoring, setIndex: number): SetKind {
  if (scoring === 'pro8') {
    return 'pro';
  }
  return scoring === 'bo3_mtb' && setIndex === 2 ? 'matchTiebreak' : 'standard';
}

/** The loser's points determine the winner's: the target, or two more once past it. */
export function computeWinningTiebreakPoints(kind: SetKind, losingPoints: number): number {
  return Math.max(TARGET_TIEBREAK_POINTS[kind], losingPoints + WINNING_MARGIN);
}

/** Lists every final score of a set as [winner's games, loser's games], ending with the tiebreak. */
export function listWinningGames(kind: SetKind): [number, number][] {
  const tiebreakGames = TIEBREAK_GAMES[kind];
  const scores = Array.from({length: tiebreakGames}, (_, loserGames): [number, number] => [
    Math.max(tiebreakGames, loserGames + WINNING_MARGIN),
    loserGames,
  ]);
  return [...scores, [tiebreakGames + 1, tiebreakGames]];
}

export function classifyGames(kind: SetKind, side1Games: number, side2Games: number): GamesState {
  const highGames = Math.max(side1Games, side2Games);
  const lowGames = Math.min(side1Games, side2Games);
  const tiebreakGames = TIEBREAK_GAMES[kind];

  if (lowGames === tiebreakGames && highGames === tiebreakGames) {
    return 'inTiebreak';
  }
  if (lowGames === tiebreakGames && highGames === tiebreakGames + 1) {
    return 'wonOnTiebreak';
  }
  const winningGames = Math.max(tiebreakGames, lowGames + WINNING_MARGIN);
  if (lowGames >= tiebreakGames || highGames > winningGames) {
    return 'unreachable';
  }
  return highGames === winningGames ? 'wonOnGames' : 'inPlay';
}

function getLeadingSide(side1Value: number, side2Value: number): Side {
  return side1Value > side2Value ? 1 : 2;
}

function evaluateTiebreak(set: SetScore, kind: SetKind): SetOutcome {
  const {side1TiebreakPoints: side1Points, side2TiebreakPoints: side2Points} = set;
  if (side1Points === null || side2Points === null) {
    return {state: 'invalid', code: 'tiebreak_points_missing'};
  }
  const highPoints = Math.max(side1Points, side2Points);
  const winningPoints = computeWinningTiebreakPoints(kind, Math.min(side1Points, side2Points));
  if (highPoints > Math.min(winningPoints, MAX_TIEBREAK_POINTS)) {
    return {state: 'invalid', code: 'tiebreak_points_invalid'};
  }
  return highPoints === winningPoints
    ? {state: 'complete', winnerSide: getLeadingSide(side1Points, side2Points)}
    : {state: 'unfinished'};
}

function evaluateSetWonOnTiebreak(set: SetScore, kind: SetKind): SetOutcome {
  const tiebreak = evaluateTiebreak(set, kind);
  if (tiebreak.state === 'unfinished') {
    return {state: 'invalid', code: 'tiebreak_points_invalid'};
  }
  const winnerSide = getLeadingSide(set.side1Games, set.side2Games);
  if (tiebreak.state === 'complete' && tiebreak.winnerSide !== winnerSide) {
    return {state: 'invalid', code: 'tiebreak_winner_mismatch'};
  }
  return tiebreak;
}

/** An unfinished set is a score that play can reach but that does not end the set. */
export function evaluateSet(set: SetScore, kind: SetKind): SetOutcome {
  const gamesState = classifyGames(kind, set.side1Games, set.side2Games);
  const hasPoints = set.side1TiebreakPoints !== null || set.side2TiebreakPoints !== null;

  if (gamesState === 'unreachable') {
    return {state: 'invalid', code: 'invalid_set_games'};
  }
  if (gamesState === 'wonOnTiebreak') {
    return evaluateSetWonOnTiebreak(set, kind);
  }
  if (gamesState === 'inTiebreak') {
    return !hasPoints || evaluateTiebreak(set, kind).state === 'unfinished'
      ? {state: 'unfinished'}
      : {state: 'invalid', code: 'tiebreak_points_invalid'};
  }
  if (hasPoints) {
    return {state: 'invalid', code: 'tiebreak_points_unexpected'};
  }
  return gamesState === 'wonOnGames'
    ? {state: 'complete', winnerSide: getLeadingSide(set.side1Games, set.side2Games)}
    : {state: 'unfinished'};
}

import {
  classifyGames,
  evaluateSet,
  getMaxSetCount,
  getSetKind,
  SETS_TO_WIN,
  type GamesState,
  type Score,
  type Scoring,
  type SetKind,
  type SetScore,
  type Side,
} from '@tramline/domain';

/** A number for each side; null is an empty box. In the form, side 1 is always the user's. */
export type SideValues = Record<Side, number | null>;

export interface SetDraft {
  games: SideValues;
  points: SideValues;
}

export type SetPart = keyof SetDraft;

/** What the score buttons fill next. */
export interface ScoreCursor {
  setIndex: number;
  part: SetPart;
  /** The box that has the keyboard, if any. */
  typingSide: Side | null;
}

export interface ScoreDraft {
  scoring: Scoring;
  /** Can hold sets after the deciding one, so that correcting an earlier set erases nothing. */
  sets: SetDraft[];
  retiredSide: Side | null;
  cursor: ScoreCursor | null;
}

export const NO_VALUES: SideValues = {1: null, 2: null};
export const EMPTY_SET: SetDraft = {games: NO_VALUES, points: NO_VALUES};

export function getSetDraft(draft: ScoreDraft, setIndex: number): SetDraft {
  return draft.sets[setIndex] ?? EMPTY_SET;
}

/** A match tiebreak is entered as points, and its games are derived from them. */
export function getPrimaryPart(kind: SetKind): SetPart {
  return kind === 'matchTiebreak' ? 'points' : 'games';
}

export function isFilled(values: SideValues): values is Record<Side, number> {
  return values[1] !== null && values[2] !== null;
}

export function getGamesState({games}: SetDraft, kind: SetKind): GamesState | null {
  return isFilled(games) ? classifyGames(kind, games[1], games[2]) : null;
}

/** Whether the set has tiebreak points beside its games. */
export function hasTiebreak(draft: ScoreDraft, setIndex: number): boolean {
  const gamesState = getGamesState(
    getSetDraft(draft, setIndex),
    getSetKind(draft.scoring, setIndex),
  );
  return (
    gamesState === 'wonOnTiebreak' || (gamesState === 'inTiebreak' && draft.retiredSide !== null)
  );
}

/** Returns null while one of the set's two boxes is empty. */
function buildSetScore(draft: ScoreDraft, setIndex: number): SetScore | null {
  const {games, points} = getSetDraft(draft, setIndex);
  if (getSetKind(draft.scoring, setIndex) === 'matchTiebreak') {
    return isFilled(points) ? buildMatchTiebreak(points, draft.retiredSide) : null;
  }
  const setPoints = hasTiebreak(draft, setIndex) ? points : NO_VALUES;
  return isFilled(games)
    ? {
        side1Games: games[1],
        side2Games: games[2],
        side1TiebreakPoints: setPoints[1],
        side2TiebreakPoints: setPoints[2],
      }
    : null;
}

function buildMatchTiebreak(points: Record<Side, number>, retiredSide: Side | null): SetScore {
  const unfinishedSet = {
    side1Games: 0,
    side2Games: 0,
    side1TiebreakPoints: points[1],
    side2TiebreakPoints: points[2],
  };
  if (retiredSide && evaluateSet(unfinishedSet, 'matchTiebreak').state === 'unfinished') {
    return unfinishedSet;
  }
  return {...unfinishedSet, [points[1] > points[2] ? 'side1Games' : 'side2Games']: 1};
}

/** A set of 7–6 has its winner before its tiebreak points are entered. */
export function getSetWinner(draft: ScoreDraft, setIndex: number): Side | null {
  const set = buildSetScore(draft, setIndex);
  const outcome = set && evaluateSet(set, getSetKind(draft.scoring, setIndex));
  if (set && outcome?.state === 'invalid' && outcome.code === 'tiebreak_points_missing') {
    return set.side1Games > set.side2Games ? 1 : 2;
  }
  return outcome?.state === 'complete' ? outcome.winnerSide : null;
}

/** Lists the fewest sets in which the match can still end, given those already won. */
export function listVisibleSetIndexes(draft: ScoreDraft): number[] {
  const setIndexes: number[] = [];
  const possibleWins = {1: 0, 2: 0};
  while (
    setIndexes.length < getMaxSetCount(draft.scoring) &&
    Math.max(possibleWins[1], possibleWins[2]) < SETS_TO_WIN[draft.scoring]
  ) {
    const winnerSide = getSetWinner(draft, setIndexes.length);
    possibleWins[1] += winnerSide === 2 ? 0 : 1;
    possibleWins[2] += winnerSide === 1 ? 0 : 1;
    setIndexes.push(setIndexes.length);
  }
  return setIndexes;
}

/** After a retirement, the empty sets at the end were not played. */
function listPlayedSetIndexes(draft: ScoreDraft): number[] {
  const visibleIndexes = listVisibleSetIndexes(draft);
  const startedIndexes = visibleIndexes.filter(setIndex => {
    const values = getSetDraft(draft, setIndex)[
      getPrimaryPart(getSetKind(draft.scoring, setIndex))
    ];
    return values[1] !== null || values[2] !== null;
  });
  return draft.retiredSide
    ? visibleIndexes.slice(0, Math.max(0, ...startedIndexes) + 1)
    : visibleIndexes;
}

export function findMissingSetIndex(draft: ScoreDraft): number | undefined {
  return listPlayedSetIndexes(draft).find(setIndex => buildSetScore(draft, setIndex) === null);
}

/** Returns the score up to the first missing set. */
export function buildScore(draft: ScoreDraft): Score {
  const setIndexes = listPlayedSetIndexes(draft).slice(0, findMissingSetIndex(draft));
  return {
    scoring: draft.scoring,
    retiredSide: draft.retiredSide,
    sets: setIndexes.map(setIndex => buildSetScore(draft, setIndex)!),
  };
}

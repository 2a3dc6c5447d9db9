import {
  getGames,
  getMaxSetCount,
  getOppositeSide,
  getSetKind,
  getTiebreakPoints,
  type Score,
  type Scoring,
  type Side,
} from '@tramline/domain';
import {
  EMPTY_SET,
  findMissingSetIndex,
  getPrimaryPart,
  getSetDraft,
  getSetWinner,
  hasTiebreak,
  isFilled,
  listVisibleSetIndexes,
  NO_VALUES,
  type ScoreCursor,
  type ScoreDraft,
  type SetDraft,
  type SetPart,
  type SideValues,
} from './scoreDraft';

export interface ScoreBox {
  setIndex: number;
  part: SetPart;
  side: Side;
}

export type ScoreAction =
  | {type: 'scorePicked'; setIndex: number; part: SetPart; values: SideValues}
  | {type: 'boxFocused'; box: ScoreBox}
  | {type: 'boxTyped'; box: ScoreBox; value: number | null}
  | {type: 'scoringChanged'; scoring: Scoring}
  | {type: 'retirementChanged'; retiredSide: Side | null};

/** Returns the first set or tiebreak that still has an empty box. */
function findNextCursor(draft: ScoreDraft, typingSide: Side | null = null): ScoreCursor | null {
  const missingSetIndex = findMissingSetIndex(draft);
  for (const setIndex of listVisibleSetIndexes(draft)) {
    if (setIndex === missingSetIndex) {
      return {setIndex, part: getPrimaryPart(getSetKind(draft.scoring, setIndex)), typingSide};
    }
    if (hasTiebreak(draft, setIndex) && !isFilled(getSetDraft(draft, setIndex).points)) {
      return {setIndex, part: 'points', typingSide};
    }
  }
  return null;
}

/** `ownSide` of `score` becomes side 1 of the draft. */
export function createScoreDraft({scoring, sets, retiredSide}: Score, ownSide: Side): ScoreDraft {
  const otherSide = getOppositeSide(ownSide);
  const setDrafts = sets.map((set, setIndex) => ({
    games:
      getSetKind(scoring, setIndex) === 'matchTiebreak'
        ? NO_VALUES
        : {1: getGames(set, ownSide), 2: getGames(set, otherSide)},
    points: {1: getTiebreakPoints(set, ownSide), 2: getTiebreakPoints(set, otherSide)},
  }));
  const draft: ScoreDraft = {
    scoring,
    sets: setDrafts,
    retiredSide: retiredSide && (retiredSide === ownSide ? 1 : 2),
    cursor: null,
  };
  return {...draft, cursor: findNextCursor(draft)};
}

function replaceSet(draft: ScoreDraft, setIndex: number, set: SetDraft): ScoreDraft {
  const length = Math.max(draft.sets.length, setIndex + 1);
  return {
    ...draft,
    sets: Array.from({length}, (_, index) =>
      index === setIndex ? set : getSetDraft(draft, index),
    ),
  };
}

function pickScore(
  draft: ScoreDraft,
  setIndex: number,
  part: SetPart,
  values: SideValues,
): ScoreDraft {
  const baseSet = part === 'games' ? EMPTY_SET : getSetDraft(draft, setIndex);
  const nextDraft = replaceSet(draft, setIndex, {...baseSet, [part]: values});
  // With nothing left to fill, the same buttons stay, so that a wrong tap takes one tap to correct.
  return {...nextDraft, cursor: findNextCursor(nextDraft) ?? {setIndex, part, typingSide: null}};
}

function typeInBox(
  draft: ScoreDraft,
  {setIndex, part, side}: ScoreBox,
  value: number | null,
): ScoreDraft {
  const set = getSetDraft(draft, setIndex);
  const nextDraft = replaceSet(draft, setIndex, {...set, [part]: {...set[part], [side]: value}});
  // Games have one digit, so the keyboard moves on by itself. Points can have two.
  if (part === 'points' || value === null) {
    return nextDraft;
  }
  if (side === 1) {
    return {...nextDraft, cursor: {setIndex, part, typingSide: 2}};
  }
  return getSetWinner(nextDraft, setIndex)
    ? {...nextDraft, cursor: findNextCursor(nextDraft, 1)}
    : nextDraft;
}

/** Keeps each set that is of the same kind under the new scoring. */
function changeScoring(draft: ScoreDraft, scoring: Scoring): ScoreDraft {
  const sets = draft.sets
    .slice(0, getMaxSetCount(scoring))
    .map((set, setIndex) =>
      getSetKind(scoring, setIndex) === getSetKind(draft.scoring, setIndex) ? set : EMPTY_SET,
    );
  const nextDraft = {...draft, scoring, sets};
  return {...nextDraft, cursor: findNextCursor(nextDraft)};
}

export function reduceScore(draft: ScoreDraft, action: ScoreAction): ScoreDraft {
  switch (action.type) {
    case 'scorePicked':
      return pickScore(draft, action.setIndex, action.part, action.values);
    case 'boxFocused':
      return {
        ...draft,
        cursor: {setIndex: action.box.setIndex, part: action.box.part, typingSide: action.box.side},
      };
    case 'boxTyped':
      return typeInBox(draft, action.box, action.value);
    case 'scoringChanged':
      return changeScoring(draft, action.scoring);
    case 'retirementChanged':
      return {...draft, retiredSide: action.retiredSide};
  }
}

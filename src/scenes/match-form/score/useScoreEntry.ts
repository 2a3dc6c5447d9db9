import type {Score, Side} from '@tramline/domain';
import {useReducer, useState, type Dispatch} from 'react';
import {buildScore, type ScoreDraft} from './scoreDraft';
import {buildScoreMessages, type ScoreMessages} from './scoreMessages';
import {createScoreDraft, reduceScore, type ScoreAction} from './scoreReducer';

export interface ScoreEntry {
  draft: ScoreDraft;
  score: Score;
  messages: ScoreMessages;
  hasChanges: boolean;
  dispatch: Dispatch<ScoreAction>;
}

export function useScoreEntry(initialScore: Score, ownSide: Side): ScoreEntry {
  const [initialDraft] = useState(() => createScoreDraft(initialScore, ownSide));
  const [draft, dispatch] = useReducer(reduceScore, initialDraft);
  return {
    draft,
    score: buildScore(draft),
    messages: buildScoreMessages(draft),
    hasChanges: draft.sets !== initialDraft.sets || draft.retiredSide !== initialDraft.retiredSide,
    dispatch,
  };
}

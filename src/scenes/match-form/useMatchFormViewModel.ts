import {
  computeEntryStatus,
  computeWinnerSide,
  convertToMatchInput,
  type RequestError,
} from '@tramline/domain';
import {useEffect, useRef, useState, type RefObject} from 'react';
import {Keyboard} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useSheet, type SheetController} from '@/components/Sheet/useSheet';
import {useAppDispatch} from '@/data/hooks';
import {enqueueMatch, type MatchToSave} from '@/data/match-queue/enqueue';
import {entryDiscarded} from '@/data/match-queue/matchQueueSlice';
import {preferencesChanged} from '@/data/preferencesSlice';
import {sendQueuedMatch} from '../shared/sendQueuedMatch';
import {useFormExit, type FormExit} from '../shared/useFormExit';
import {useSubmit, type Submission} from '../shared/useSubmit';
import type {Position} from './lineup/lineup';
import {useLineupEntry, type LineupEntry} from './lineup/useLineupEntry';
import {useScoreEntry, type ScoreEntry} from './score/useScoreEntry';
import {useFixtureLink, type FixtureLink} from './useFixtureLink';
import {useMatchFormSource} from './useMatchFormSource';

export interface MatchFormViewModel extends Submission {
  isEdit: boolean;
  rejection?: RequestError;
  lineupEntry: LineupEntry;
  scoreEntry: ScoreEntry;
  fixtureLink: FixtureLink;
  playedOn: string;
  groupName: string | null;
  /** Null until the score decides the match. */
  decidedMatch: MatchToSave | null;
  errorMessages: string[];
  hasTriedToSave: boolean;
  playerSheet: SheetController<Position>;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  exit: FormExit;
  setPlayedOn: (date: string) => void;
}

export function useMatchFormViewModel(): MatchFormViewModel {
  const dispatch = useAppDispatch();
  const source = useMatchFormSource();
  const {identity, initialValues, ownSide, editedMatch, storedMatch, rejection} = source;
  const lineupEntry = useLineupEntry(initialValues, storedMatch);
  const scoreEntry = useScoreEntry(initialValues, ownSide);
  const fixtureLink = useFixtureLink(source, lineupEntry);
  const [playedOn, setPlayedOn] = useState(initialValues.playedOn);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasChanges =
    lineupEntry.hasChanges ||
    scoreEntry.hasChanges ||
    playedOn !== initialValues.playedOn ||
    fixtureLink.fixtureId !== initialValues.fixtureId;
  const exit = useFormExit(hasChanges);

  const {format, groupId, players} = lineupEntry;
  const group = lineupEntry.groups.find(({id}) => id === groupId);
  const groupName = groupId && (group?.name ?? editedMatch?.groupName ?? null);
  const invalidMessages = [...lineupEntry.messages.invalid, ...scoreEntry.messages.invalid];
  const allMessages = [
    ...lineupEntry.messages.missing,
    ...invalidMessages,
    ...scoreEntry.messages.missing,
  ];

  function buildDecidedMatch(): MatchToSave | null {
    const winnerSide = computeWinnerSide(scoreEntry.score);
    if (!winnerSide) {
      return null;
    }
    const authorId = lineupEntry.ownPlayer.profileId;
    const values = {
      ...scoreEntry.score,
      format,
      playedOn,
      groupId,
      players,
      fixtureId: fixtureLink.fixtureId,
    };
    const status = computeEntryStatus(convertToMatchInput(values), {
      authorId,
      group,
      wasEverDisputed: identity.wasEverDisputed,
    });
    return {
      ...identity,
      ...values,
      createdBy: authorId,
      groupName,
      winnerSide,
      status,
      reviewEndsAt: null,
      disputeReason: null,
    };
  }
  const decidedMatch = buildDecidedMatch();

  // On a small phone the fixture's switch is below the score picker, where it would be missed.
  const hasFixtureChoice =
    decidedMatch !== null && fixtureLink.offeredFixtureId !== null && !editedMatch;
  useEffect(() => {
    if (hasFixtureChoice && !Keyboard.isVisible()) {
      scrollRef.current?.scrollToEnd();
    }
  }, [hasFixtureChoice]);

  async function saveMatch(): Promise<void> {
    Keyboard.dismiss();
    if (!decidedMatch || allMessages.length > 0) {
      setHasTriedToSave(true);
      scrollRef.current?.scrollTo({y: 0});
      return;
    }
    // An edit returns a confirmed match to pending, so an unchanged one is not sent.
    if (editedMatch && !rejection && !hasChanges && editedMatch.status !== 'disputed') {
      return exit.closeForm();
    }
    await dispatch(enqueueMatch(decidedMatch));
    dispatch(sendQueuedMatch(decidedMatch.id));
    if (decidedMatch.id === editedMatch?.id) {
      return exit.closeForm();
    }
    dispatch(
      editedMatch
        ? entryDiscarded(editedMatch.id)
        : preferencesChanged({matchDefaults: {format, scoring: decidedMatch.scoring, groupId}}),
    );
    exit.replaceForm('MatchDetail', {matchId: decidedMatch.id});
  }

  return {
    ...useSubmit(saveMatch),
    isEdit: editedMatch !== undefined,
    rejection,
    lineupEntry,
    scoreEntry,
    fixtureLink,
    playedOn,
    groupName,
    decidedMatch,
    errorMessages: hasTriedToSave ? allMessages : invalidMessages,
    hasTriedToSave,
    playerSheet: useSheet<Position>(),
    scrollRef,
    exit,
    setPlayedOn,
  };
}

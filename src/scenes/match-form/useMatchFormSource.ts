import {
  findProfileSide,
  type Match,
  type RequestError,
  type Score,
  type Side,
} from '@tramline/domain';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useActiveGroups, useAppSelector, useProfile} from '@/data/hooks';
import {MIN_LOCAL_ARRIVAL_ORDER, type MatchToSave} from '@/data/match-queue/enqueue';
import {selectEntry} from '@/data/match-queue/selectors';
import {getToday} from '@/i18n/dates';
import {useRouteParams, type MatchTemplate} from '../routes';

type MatchIdentity = Pick<MatchToSave, 'id' | 'version' | 'arrivalOrder' | 'wasEverDisputed'>;

export interface MatchFormSource {
  identity: MatchIdentity;
  initialValues: Required<MatchTemplate> & Score;
  /** The user's side in `initialValues`. */
  ownSide: Side;
  editedMatch?: Match;
  /** `editedMatch`, if the server has ever accepted it. */
  storedMatch: Match | null;
  /** Why the server rejected `editedMatch`. */
  rejection?: RequestError;
}

function createIdentity(editedMatch?: Match, rejection?: RequestError): MatchIdentity {
  // A match that was deleted on another phone can only be saved again under a new id.
  if (!editedMatch || rejection?.code === 'match_deleted') {
    return {id: generateUuid(), wasEverDisputed: false};
  }
  const {id, version, arrivalOrder, wasEverDisputed} = editedMatch;
  return {id, version, arrivalOrder, wasEverDisputed};
}

/** What the form opens with: the edited match, a template, or the user's last choices. */
export function useMatchFormSource(): MatchFormSource {
  const {editedMatch, template} = useRouteParams<'MatchForm'>();
  const groups = useActiveGroups();
  const defaults = useAppSelector(state => state.preferences.matchDefaults);
  const rejection = useAppSelector(
    state => editedMatch && selectEntry(state, editedMatch.id)?.error,
  );
  const [identity] = useState(() => createIdentity(editedMatch, rejection));

  const {groupId = groups[0]?.id} = template ?? defaults;
  const initialValues = editedMatch ?? {
    ...defaults,
    playedOn: getToday(),
    fixtureId: null,
    players: [],
    ...template,
    groupId: groups.find(group => group.id === groupId)?.id ?? null,
    sets: [],
    retiredSide: null,
  };

  return {
    identity,
    initialValues,
    ownSide: findProfileSide(initialValues, useProfile().id) ?? 1,
    editedMatch,
    storedMatch:
      editedMatch && editedMatch.arrivalOrder < MIN_LOCAL_ARRIVAL_ORDER ? editedMatch : null,
    rejection,
  };
}

import {
  listBookingOptions,
  type BookingOption,
  type Court,
  type OpenFixture,
  type RegisteredPlayer,
  type Slot,
} from '@tramline/domain';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

const PREFERRED_DURATION_MINUTES = 60;

export type BookingStep = 'summary' | 'players' | 'fixture';

interface DraftValues {
  /** Stays the same across retries, so that a lost response cannot book twice. */
  id: string;
  step: BookingStep;
  searchText: string;
  court: Court;
  slot: Slot;
  /** Empty when one slot is already longer than the group allows. */
  options: BookingOption[];
  endsAt: string;
  players: RegisteredPlayer[];
  fixture: OpenFixture | null;
}

export interface BookingDraft extends DraftValues {
  showStep: (step: BookingStep) => void;
  setSearchText: (searchText: string) => void;
  setEnd: (endsAt: string) => void;
  togglePlayer: (player: RegisteredPlayer) => void;
  linkFixture: (fixture: OpenFixture | null) => void;
}

interface BookingDraftState {
  /** Undefined until the first slot is pressed. */
  draft: BookingDraft | undefined;
  /** `slots` begins with the pressed slot. */
  startDraft: (court: Court, slots: Slot[], fixture: OpenFixture | null) => void;
}

export function useBookingDraft(maxBookingMinutes: number): BookingDraftState {
  const [values, setValues] = useState<DraftValues>();

  function startDraft(court: Court, slots: Slot[], fixture: OpenFixture | null): void {
    const slot = slots[0]!;
    const options = listBookingOptions(slots, maxBookingMinutes);
    const {endsAt} =
      options.find(option => option.durationMinutes === PREFERRED_DURATION_MINUTES) ?? slot;
    const players = fixture ? [fixture.opponent] : [];
    setValues({
      id: generateUuid(),
      step: 'summary',
      searchText: '',
      court,
      slot,
      options,
      endsAt,
      players,
      fixture,
    });
  }

  return {
    startDraft,
    draft: values && {
      ...values,
      showStep: step => setValues({...values, step, searchText: ''}),
      setSearchText: searchText => setValues({...values, searchText}),
      setEnd: endsAt => setValues({...values, endsAt}),
      togglePlayer(player) {
        const others = values.players.filter(({profileId}) => profileId !== player.profileId);
        const wasLinked = others.length < values.players.length;
        setValues({...values, players: wasLinked ? others : [...others, player]});
      },
      linkFixture(fixture) {
        const players = fixture ? [fixture.opponent] : values.players;
        setValues({...values, fixture, players, step: 'summary'});
      },
    },
  };
}

import {fitsFixture, listProfileIds} from '@tramline/domain';
import {useState} from 'react';
import {useOpenFixtures} from '@/data/seasonHooks';
import type {LineupEntry} from './lineup/useLineupEntry';
import type {MatchFormSource} from './useMatchFormSource';

export interface FixtureLink {
  /** The fixture that the match counts for. */
  fixtureId: string | null;
  /** The fixture that the two players could count the match for. */
  offeredFixtureId: string | null;
  /** Whether the server has refused this match for the fixture that it was saved with. */
  wasRejected: boolean;
  setLinked: (isLinked: boolean) => void;
}

/** A link holds only while the players, the format and the group fit its fixture. */
export function useFixtureLink(
  {initialValues, rejection}: MatchFormSource,
  lineup: LineupEntry,
): FixtureLink {
  const openFixtures = useOpenFixtures();
  const [chosenId, setChosenId] = useState(initialValues.fixtureId);

  const {fixtureId: initialId, groupId, players} = initialValues;
  const wasRejected = rejection?.code.startsWith('fixture_') ?? false;
  // The fixture of an edited match is not open, since that match has taken it.
  const initialFixtures =
    initialId && groupId ? [{id: initialId, groupId, playerIds: listProfileIds(players)}] : [];
  const candidates = [...initialFixtures, ...openFixtures].filter(
    ({id}) => !wasRejected || id !== initialId,
  );

  const fittingFixture = candidates.find(fixture => fitsFixture(lineup, fixture));
  const offeredFixture =
    fittingFixture ??
    candidates.find(fixture =>
      lineup.groups.some(({id}) => fitsFixture({...lineup, groupId: id}, fixture)),
    );

  return {
    fixtureId: fittingFixture?.id === chosenId ? chosenId : null,
    offeredFixtureId: offeredFixture?.id ?? null,
    wasRejected,
    setLinked(isLinked) {
      const fixture = isLinked ? offeredFixture : undefined;
      setChosenId(fixture?.id ?? null);
      if (fixture && fixture.groupId !== lineup.groupId) {
        lineup.setGroupId(fixture.groupId);
      }
    },
  };
}

import {
  getSeeding,
  listNextDivisions,
  seedByLevel,
  seedByMovement,
  type RegisteredPlayer,
} from '@tramline/domain';
import {useState} from 'react';
import type {SeasonFormSource} from './useSeasonFormSource';

type SeedingMethod = 'level' | 'movement';

/** A seeding follows every later change of the players or the division count, until someone is moved. */
type AssignmentState =
  {method: SeedingMethod; playerIds: string[]} | {method: 'manual'; divisions: string[][]};

export interface Assignment {
  members: RegisteredPlayer[];
  /** Profile ids per division, top division first. */
  divisions: string[][];
  /** The members who are in no division. */
  unassignedIds: string[];
  method: AssignmentState['method'];
  hasChanges: boolean;
  seedPlayers: (method: SeedingMethod) => void;
  setPlayerIds: (playerIds: string[]) => void;
  setDivisions: (divisions: string[][]) => void;
  /** A null `divisionIndex` takes the player out of the season. */
  movePlayer: (profileId: string, divisionIndex: number | null) => void;
}

function buildInitialState({draft, previousSeason, members}: SeasonFormSource): AssignmentState {
  if (draft) {
    return {method: 'manual', divisions: getSeeding(draft)};
  }
  const players = previousSeason ? listNextDivisions(previousSeason) : members;
  return {
    method: previousSeason ? 'movement' : 'level',
    playerIds: players.map(player => player.profileId),
  };
}

/** The bottom division takes the players of the divisions that are removed. */
function resizeDivisions(divisions: string[][], divisionCount: number): string[][] {
  return Array.from({length: divisionCount}, (_, index) =>
    index < divisionCount - 1 ? (divisions[index] ?? []) : divisions.slice(index).flat(),
  );
}

function filterDivisions(divisions: string[][], keptIds: string[]): string[][] {
  return divisions.map(profileIds => profileIds.filter(profileId => keptIds.includes(profileId)));
}

function computeDivisions(
  state: AssignmentState,
  source: SeasonFormSource,
  divisionCount: number,
): string[][] {
  const {members, previousSeason} = source;
  if (state.method === 'manual') {
    const memberIds = members.map(member => member.profileId);
    return filterDivisions(resizeDivisions(state.divisions, divisionCount), memberIds);
  }
  const players = members.filter(member => state.playerIds.includes(member.profileId));
  return state.method === 'movement' && previousSeason
    ? seedByMovement(players, divisionCount, previousSeason)
    : seedByLevel(players, divisionCount);
}

/** Who plays, and in which division. */
export function useAssignment(source: SeasonFormSource, divisionCount: number): Assignment {
  const [initialState] = useState(() => buildInitialState(source));
  const [state, setState] = useState(initialState);
  const divisions = computeDivisions(state, source, divisionCount);
  const assignedIds = divisions.flat();

  function setDivisions(nextDivisions: string[][]): void {
    setState({method: 'manual', divisions: nextDivisions});
  }

  /** Keeps a manual assignment, and adds the new players to its bottom division. */
  function setPlayerIds(playerIds: string[]): void {
    if (state.method !== 'manual') {
      return setState({...state, playerIds});
    }
    const addedIds = playerIds.filter(profileId => !assignedIds.includes(profileId));
    setDivisions(
      resizeDivisions([...filterDivisions(divisions, playerIds), addedIds], divisionCount),
    );
  }

  function movePlayer(profileId: string, divisionIndex: number | null): void {
    setDivisions(
      divisions.map((profileIds, index) => {
        const otherIds = profileIds.filter(id => id !== profileId);
        return index === divisionIndex ? [...otherIds, profileId] : otherIds;
      }),
    );
  }

  return {
    members: source.members,
    divisions,
    unassignedIds: source.members
      .map(member => member.profileId)
      .filter(id => !assignedIds.includes(id)),
    method: state.method,
    hasChanges: state !== initialState,
    seedPlayers: method => setState({method, playerIds: assignedIds}),
    setPlayerIds,
    setDivisions,
    movePlayer,
  };
}

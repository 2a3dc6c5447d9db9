import type {Match, MatchInput, MatchPlayer, SetScore, Side} from '..';

/** Parses a score such as `6-4 7-6(7-5)`, with side 1 first. */
export function parseSets(text: string): SetScore[] {
  return Array.from(text.matchAll(/(\d+)-(\d+)(?:\((\d+)-(\d+)\))?/g), groups => ({
    side1Games: Number(groups[1]),
    side2Games: Number(groups[2]),
    side1TiebreakPoints: groups[3] ? Number(groups[3]) : null,
    side2TiebreakPoints: groups[4] ? Number(groups[4]) : null,
  }));
}

/** By default, the author beats a guest 6–4, 6–3. */
export function buildMatchInput(authorId: string, overrides: Partial<MatchInput> = {}): MatchInput {
  return {
    format: 'singles',
    scoring: 'bo3',
    playedOn: '2026-03-01',
    groupId: null,
    fixtureId: null,
    retiredSide: null,
    players: [
      {side: 1, profileId: authorId},
      {side: 2, guestName: 'Marta Silva'},
    ],
    sets: parseSets('6-4 6-3'),
    ...overrides,
  };
}

export function buildMatchPlayer(
  side: Side,
  displayName: string,
  profileId: string | null = null,
): MatchPlayer {
  return {side, displayName, profileId, photoKey: null, level: profileId ? 3.5 : null};
}

export function buildMatch(authorId: string, overrides: Partial<Match> = {}): Match {
  return {
    ...buildMatchInput(authorId),
    id: crypto.randomUUID(),
    version: 1,
    arrivalOrder: 1,
    createdBy: authorId,
    groupName: null,
    status: 'confirmed',
    reviewEndsAt: null,
    disputeReason: null,
    wasEverDisputed: false,
    winnerSide: 1,
    players: [buildMatchPlayer(1, 'Ana Ribeiro', authorId), buildMatchPlayer(2, 'Marta Silva')],
    ...overrides,
  };
}

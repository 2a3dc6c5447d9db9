import {
  createMatchPlayer,
  findProfileSide,
  listParticipants,
  PLAYERS_PER_SIDE,
  type Match,
  type OpenFixture,
  type RegisteredPlayer,
  type Reservation,
} from '@tramline/domain';
import {parseWallClock} from '@/i18n/groupTime';
import type {MatchTemplate} from '../routes';

/** Finds the match that was played in a booking: its fixture's, or one on its date with its players. */
export function findReservationMatch(
  reservation: Reservation,
  matches: Match[],
): Match | undefined {
  const {date} = parseWallClock(reservation.startsAt);
  const participants = listParticipants(reservation);
  return matches.find(
    match =>
      (reservation.fixtureId !== null && match.fixtureId === reservation.fixtureId) ||
      (match.playedOn === date &&
        participants.every(player => findProfileSide(match, player.profileId))),
  );
}

/** A booking has no sides. The user is on side 1, and in doubles the next player is their partner. */
export function buildMatchTemplate(
  reservation: Reservation,
  ownPlayer: RegisteredPlayer,
  openFixtures: OpenFixture[],
): MatchTemplate {
  const fixture = openFixtures.find(({id}) => id === reservation.fixtureId);
  const otherPlayers = fixture
    ? [fixture.opponent]
    : listParticipants(reservation).filter(player => player.profileId !== ownPlayer.profileId);
  const format = otherPlayers.length > 1 ? 'doubles' : 'singles';
  return {
    format,
    groupId: reservation.groupId,
    playedOn: parseWallClock(reservation.startsAt).date,
    fixtureId: fixture?.id ?? null,
    players: [ownPlayer, ...otherPlayers].map((player, index) =>
      createMatchPlayer(index < PLAYERS_PER_SIDE[format] ? 1 : 2, player),
    ),
  };
}

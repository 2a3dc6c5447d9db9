import type {RegisteredPlayer} from '../common/types';
import type {CreateReservationRequest} from './schemas';
import type {SlotReservation} from './types';

type ReservationPlayers = Pick<SlotReservation, 'bookedBy' | 'players' | 'blockReason'>;

/** Returns the booker and then the linked players. A block has no participants. */
export function listParticipants(reservation: ReservationPlayers): RegisteredPlayer[] {
  return reservation.blockReason === null ? [reservation.bookedBy, ...reservation.players] : [];
}

export function isParticipant(reservation: ReservationPlayers, profileId: string): boolean {
  return listParticipants(reservation).some(player => player.profileId === profileId);
}

/** The manager who created a block is not its booker. */
export function isBooker({bookedBy, blockReason}: ReservationPlayers, profileId: string): boolean {
  return blockReason === null && bookedBy.profileId === profileId;
}

/** Drops repeated ids and the booker's own. */
export function listLinkedPlayerIds(
  {playerIds}: CreateReservationRequest,
  bookerId: string,
): string[] {
  return Array.from(new Set(playerIds)).filter(playerId => playerId !== bookerId);
}

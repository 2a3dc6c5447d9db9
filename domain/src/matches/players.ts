import {normalizeName} from '../common/names';
import type {Player} from '../common/types';
import type {Side} from '../score';
import type {MatchFormat, MatchInput, MatchPlayerInput} from './schemas';
import type {Match, MatchPlayer} from './types';

export const PLAYERS_PER_SIDE: Record<MatchFormat, number> = {singles: 1, doubles: 2};

/** Identifies a player across matches: by profile id, or for a guest by normalized name. */
export function getPlayerKey(player: Pick<Player, 'profileId' | 'displayName'>): string {
  return player.profileId ?? `guest:${normalizeName(player.displayName)}`;
}

export function getPlayerInputKey(player: MatchPlayerInput): string {
  return 'profileId' in player
    ? player.profileId
    : getPlayerKey({profileId: null, displayName: player.guestName});
}

/** Drops the fields that `player` carries from another match or list. */
export function createMatchPlayer(
  side: Side,
  {profileId, displayName, photoKey, level}: Player,
): MatchPlayer {
  return {side, profileId, displayName, photoKey, level};
}

export function getSidePlayers<Item extends {side: Side}>(players: Item[], side: Side): Item[] {
  return players.filter(player => player.side === side);
}

export function findProfileSide(match: Pick<Match, 'players'>, profileId: string): Side | null {
  return match.players.find(player => player.profileId === profileId)?.side ?? null;
}

/** `profileId` must be one of the match's players. */
export function listOpponents(match: Pick<Match, 'players'>, profileId: string): MatchPlayer[] {
  const side = findProfileSide(match, profileId);
  return match.players.filter(player => player.side !== side);
}

export function getAuthor(match: Match): MatchPlayer {
  return match.players.find(player => player.profileId === match.createdBy)!;
}

export function isAuthorOpponent(
  match: Pick<Match, 'players' | 'createdBy'>,
  profileId: string,
): boolean {
  return listOpponents(match, match.createdBy).some(player => player.profileId === profileId);
}

export function listProfileIds(players: (MatchPlayer | MatchPlayerInput)[]): string[] {
  return players.flatMap(player => ('profileId' in player && player.profileId) || []);
}

/**
 * Returns the profile ids whose membership must be current. An edit may keep a player who has
 * since left, unless it moves the match into another group.
 */
export function listPlayersToVerify(
  input: Pick<MatchInput | Match, 'groupId' | 'players'>,
  previousMatch: Match | null,
): string[] {
  const entersGroup = input.groupId !== null && input.groupId !== previousMatch?.groupId;
  const keptIds = previousMatch && !entersGroup ? listProfileIds(previousMatch.players) : [];
  return listProfileIds(input.players).filter(profileId => !keptIds.includes(profileId));
}

export function convertToMatchInput(match: Pick<Match, keyof MatchInput>): MatchInput {
  const {format, scoring, playedOn, groupId, fixtureId, retiredSide, sets} = match;
  const players = match.players.map(({side, profileId, displayName}) =>
    profileId ? {side, profileId} : {side, guestName: displayName},
  );
  return {format, scoring, playedOn, groupId, fixtureId, retiredSide, players, sets};
}

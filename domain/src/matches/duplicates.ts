import {formatScore, SIDES, type Side} from '../score';
import {getPlayerInputKey, getSidePlayers} from './players';
import type {MatchInput} from './schemas';

function describeSide(input: MatchInput, side: Side): string {
  const playerKeys = getSidePlayers(input.players, side).map(getPlayerInputKey).sort();
  return JSON.stringify([playerKeys, formatScore(input, side), input.retiredSide === side]);
}

/** Equal for two inputs with the same players, date and score, whichever side each calls side 1. */
export function computeDuplicateKey(input: MatchInput): string {
  const sides = SIDES.map(side => describeSide(input, side)).sort();
  return [input.playedOn, ...sides].join();
}

export function isSameMatchInput(first: MatchInput, second: MatchInput): boolean {
  return (
    computeDuplicateKey(first) === computeDuplicateKey(second) &&
    first.format === second.format &&
    first.scoring === second.scoring &&
    first.groupId === second.groupId &&
    first.fixtureId === second.fixtureId
  );
}

import moment from 'moment';
import type {RuleViolation} from '../common/errors';
import {DATE_FORMAT} from '../common/schemas';
import {SIDES, validateScore} from '../score';
import {getPlayerInputKey, getSidePlayers, PLAYERS_PER_SIDE} from './players';
import type {MatchInput} from './schemas';
import type {MatchErrorCode} from './types';

type MatchViolation = RuleViolation<MatchErrorCode>;

function validatePlayers({format, players}: MatchInput, authorId: string): MatchViolation[] {
  const violations: MatchViolation[] = [];
  const field = 'players';

  for (const side of SIDES) {
    const playerCount = getSidePlayers(players, side).length;
    if (playerCount !== PLAYERS_PER_SIDE[format]) {
      const message = `players has ${playerCount} on side ${side}; format ${format} requires ${PLAYERS_PER_SIDE[format]}`;
      violations.push({code: 'player_count_invalid', field, message});
    }
  }
  const playerKeys = players.map(getPlayerInputKey);
  const repeatedKey = playerKeys.find((key, index) => playerKeys.indexOf(key) !== index);
  if (repeatedKey) {
    violations.push({code: 'player_repeated', field, message: `players repeats ${repeatedKey}`});
  }
  if (!playerKeys.includes(authorId)) {
    const message = `players does not include the author ${authorId}`;
    violations.push({code: 'author_not_playing', field, message});
  }
  return violations;
}

function validatePlayedOn(playedOn: string, now: Date): MatchViolation[] {
  // East of Greenwich, today's date can be one day ahead of UTC.
  const maxDate = moment.utc(now).add(1, 'day').format(DATE_FORMAT);
  const message = `playedOn ${playedOn} is after ${maxDate}`;
  return playedOn > maxDate ? [{code: 'played_on_in_future', field: 'playedOn', message}] : [];
}

/** Checks every rule that needs no stored data. An empty list means that the input is valid. */
export function validateMatchInput(
  input: MatchInput,
  authorId: string,
  now: Date,
): MatchViolation[] {
  return [
    ...validatePlayers(input, authorId),
    ...validatePlayedOn(input.playedOn, now),
    ...validateScore(input),
  ];
}

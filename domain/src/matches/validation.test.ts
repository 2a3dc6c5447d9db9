import {buildMatchInput} from '../testing/builders';
import {validateMatchInput} from './validation';

const NOW = new Date('2026-03-01T23:30:00Z');
const AUTHOR = {side: 1, profileId: 'ana'};

function listViolationCodes(overrides) {
  return validateMatchInput(buildMatchInput('ana', overrides), 'ana', NOW).map(({code}) => code);
}

it('accepts a match dated tomorrow in UTC', () => {
  expect(listViolationCodes({playedOn: '2026-03-02'})).toEqual([]);
});

it('rejects a match dated after tomorrow', () => {
  expect(listViolationCodes({playedOn: '2026-03-03'})).toEqual(['played_on_in_future']);
});

it('rejects doubles with three players', () => {
  const players = [AUTHOR, {side: 1, guestName: 'Leo'}, {side: 2, guestName: 'Tom'}];

  expect(listViolationCodes({format: 'doubles', players})).toEqual(['player_count_invalid']);
});

it('rejects one profile on both sides', () => {
  expect(listViolationCodes({players: [AUTHOR, {...AUTHOR, side: 2}]})).toEqual([
    'player_repeated',
  ]);
});

it('rejects a match without its author', () => {
  const players = [
    {side: 1, guestName: 'Leo'},
    {side: 2, guestName: 'Tom'},
  ];

  expect(listViolationCodes({players})).toEqual(['author_not_playing']);
});

import {parseSets} from '../testing/builders';
import {formatScore} from './format';

it.each([
  [1, '6–7 (5–7), 7–6 (10–8), 6–3'],
  [2, '7–6 (7–5), 6–7 (8–10), 3–6'],
])('puts the games and points of side %i first', (side, expected) => {
  const sets = parseSets('6-7(5-7) 7-6(10-8) 6-3');

  expect(formatScore({scoring: 'bo3', sets}, side)).toBe(expected);
});

it('shows a match tiebreak by its points', () => {
  const sets = parseSets('4-6 6-3 1-0(10-8)');

  expect(formatScore({scoring: 'bo3_mtb', sets}, 1)).toBe('4–6, 6–3, 10–8');
});

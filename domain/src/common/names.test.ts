import {getInitials, normalizeName} from './names';

it.each([
  ['  JOÃO   Prado ', 'joao prado'],
  ['Joa\u0303o', 'joao'],
  ['Łukasz Søren', 'lukasz soren'],
  ['İlker', 'ilker'],
  ['O’Neil', "o'neil"],
  ['Ana\u00a0Ribeiro', 'ana ribeiro'],
])('normalizes %j to %j', (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});

it.each([
  ['Ana Ribeiro', 'AR'],
  ['joão vitor lima', 'JV'],
  ['Émile', 'É'],
  ['🎾 Club', '🎾C'],
  ['', ''],
])('abbreviates %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

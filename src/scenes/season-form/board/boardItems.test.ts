import {moveBoardItem} from './boardItems';

// The board's rows are: heading, A, B, heading, C, heading.
const SECTIONS = [['A', 'B'], ['C'], []];

it.each([
  ['A', 1, ['AB', 'C', '']],
  ['A', 2, ['BA', 'C', '']],
  ['A', 3, ['B', 'AC', '']],
  ['A', 5, ['B', 'C', 'A']],
  ['C', 1, ['CAB', '', '']],
  ['C', 3, ['ABC', '', '']],
])('moves %s to row %i', (profileId, targetIndex, expectedSections) => {
  const sections = moveBoardItem(SECTIONS, profileId, targetIndex);

  expect(sections.map(profileIds => profileIds.join(''))).toEqual(expectedSections);
});

import {buildTimelineRows, findScrollSlotIndex} from './timelineRows';

/** Each character is a slot of one hour from 10:00: `.` is free, and a letter is a reservation id. */
function parseSlots(pattern: string) {
  return Array.from(pattern, (id, index) => ({
    startsAt: `2026-06-16T${10 + index}:00:00-03:00`,
    reservation: id === '.' ? null : {id},
  }));
}

it.each([
  ['..', [1, 1]],
  ['aabbb.', [2, 3, 1]],
  ['aaaaaaaa', [6, 2]],
])('lays out the slots %s in rows of %j', (pattern, expectedSlotCounts) => {
  const rows = buildTimelineRows(parseSlots(pattern));

  expect(rows.map(row => row.slotCount)).toEqual(expectedSlotCounts);
});

it.each([
  ['06:00', 0],
  ['12:10', 1],
  ['23:00', 3],
])('at %s, scrolls the slots .aa. to index %i', (time, expectedIndex) => {
  expect(findScrollSlotIndex(parseSlots('.aa.'), time)).toBe(expectedIndex);
});

import {buildMatch} from '@dev/testing/matchFixtures';
import {MIN_LOCAL_ARRIVAL_ORDER} from './enqueue';
import {mergeQueue} from './mergeQueue';

const newerMatch = buildMatch('ana', {id: 'newer', playedOn: '2026-03-09', arrivalOrder: 1});
const olderMatch = buildMatch('ana', {id: 'older', playedOn: '2026-03-05', arrivalOrder: 2});
const queuedMatch = buildMatch('ana', {
  id: 'queued',
  playedOn: '2026-03-05',
  arrivalOrder: MIN_LOCAL_ARRIVAL_ORDER + 1,
});
const syncedMatch = {...queuedMatch, arrivalOrder: 3};

function mergeEntry(entry, {items = [newerMatch, olderMatch], isComplete = true} = {}) {
  const entries = [{operation: 'save', status: 'waiting', ...entry}];
  const {matches, countChange} = mergeQueue(
    {items, isComplete},
    entries,
    match => match.format === 'singles',
  );
  return {ids: matches.map(match => match.id), countChange};
}

it.each([
  ['while it waits', {match: queuedMatch}, undefined],
  ['once it has synced', {match: syncedMatch, status: 'synced'}, undefined],
  [
    'once the list has it',
    {match: syncedMatch, status: 'synced'},
    [newerMatch, syncedMatch, olderMatch],
  ],
])('shows a queued match once, at the same index, %s', (_title, entry, items) => {
  expect(mergeEntry(entry, {items}).ids).toEqual(['newer', 'queued', 'older']);
});

it('removes a match whose edit no longer satisfies the filter', () => {
  expect(mergeEntry({match: {...newerMatch, format: 'doubles'}})).toEqual({
    ids: ['older'],
    countChange: -1,
  });
});

it('removes a match whose deletion is waiting', () => {
  expect(mergeEntry({operation: 'delete', match: newerMatch})).toEqual({
    ids: ['older'],
    countChange: -1,
  });
});

it('counts a new match beyond the loaded pages without showing it', () => {
  const match = {...queuedMatch, playedOn: '2025-01-01'};

  expect(mergeEntry({match}, {isComplete: false})).toEqual({
    ids: ['newer', 'older'],
    countChange: 1,
  });
});

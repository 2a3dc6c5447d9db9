import {buildMatch} from '@dev/testing/matchFixtures';
import {extendWindow} from './matchWindow';

const newest = buildMatch('ana', {id: 'newest', playedOn: '2026-03-09'});
const middle = buildMatch('ana', {id: 'middle', playedOn: '2026-03-05'});
const oldest = buildMatch('ana', {id: 'oldest', playedOn: '2026-03-01'});
const cached = {items: [newest, middle, oldest], isComplete: true};

it('appends the cached matches that are older than the fetched ones', () => {
  const {items} = extendWindow({items: [newest], isComplete: false}, cached);

  expect(items).toEqual([newest, middle, oldest]);
});

it('omits a cached match that is missing from the fetched range', () => {
  const {items} = extendWindow({items: [middle], isComplete: false}, cached);

  expect(items).toEqual([middle, oldest]);
});

it('lists a match whose date has changed only in its fetched position', () => {
  const editedMatch = {...oldest, playedOn: '2026-03-10'};

  const {items} = extendWindow({items: [editedMatch], isComplete: false}, cached);

  expect(items).toEqual([editedMatch, newest, middle]);
});

it('appends nothing to a complete list', () => {
  const {items} = extendWindow({items: [newest], isComplete: true}, cached);

  expect(items).toEqual([newest]);
});

import {buildMatch} from '../testing/builders';
import {compareNewestFirst, satisfiesFilters} from './history';

it('orders matches by date, then by arrival', () => {
  const matches = [
    {playedOn: '2026-03-01', arrivalOrder: 1},
    {playedOn: '2026-02-01', arrivalOrder: 3},
    {playedOn: '2026-03-01', arrivalOrder: 2},
  ];

  expect(matches.sort(compareNewestFirst).map(match => match.arrivalOrder)).toEqual([2, 1, 3]);
});

it.each([
  [{}, true],
  [{format: 'singles', result: 'win', groupId: 'none'}, true],
  [{format: 'doubles'}, false],
  [{result: 'loss'}, false],
  [{groupId: 'lakeside'}, false],
  [{search: ' MÁRTA '}, true],
  [{search: 'Ribeiro'}, false],
])('filter %j on a singles win against Marta Silva gives %s', (filters, expected) => {
  expect(satisfiesFilters(buildMatch('ana'), filters, 'ana')).toBe(expected);
});

import {buildMatchInput} from '../testing/builders';
import {computeEntryStatus} from './status';

const GUEST = {side: 2, guestName: 'Marta'};
const MEMBER = {side: 2, profileId: 'marta'};

it.each([
  [GUEST, undefined, false, 'confirmed'],
  [GUEST, {requireConfirmation: true}, false, 'confirmed'],
  [MEMBER, {requireConfirmation: false}, false, 'confirmed'],
  [MEMBER, {requireConfirmation: true}, false, 'pending'],
  [MEMBER, undefined, false, 'pending'],
  [MEMBER, {requireConfirmation: false}, true, 'pending'],
])(
  'opponent %j, group %j and wasEverDisputed %s give %s',
  (opponent, group, wasEverDisputed, expected) => {
    const input = buildMatchInput('ana', {players: [{side: 1, profileId: 'ana'}, opponent]});

    expect(computeEntryStatus(input, {authorId: 'ana', group, wasEverDisputed})).toBe(expected);
  },
);

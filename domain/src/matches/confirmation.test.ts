import {buildMatch, buildMatchPlayer} from '../testing/builders';
import {canConfirmMatch} from './confirmation';

const ORGANISER = {role: 'member', permissions: ['manage_barrage']};
const MEMBER = {role: 'member', permissions: []};
const players = [
  buildMatchPlayer(1, 'Ana', 'author'),
  buildMatchPlayer(1, 'Leo', 'partner'),
  buildMatchPlayer(2, 'Tom', 'opponent'),
  buildMatchPlayer(2, 'Iris'),
];

it.each([
  ['opponent', undefined, null, true],
  ['partner', MEMBER, null, false],
  ['author', ORGANISER, 'fixture', false],
  ['non-player', ORGANISER, 'fixture', true],
  ['non-player', ORGANISER, null, false],
  ['non-player', MEMBER, 'fixture', false],
])(
  'lets the %s with access %j and fixtureId %s confirm: %s',
  (profileId, access, fixtureId, expected) => {
    expect(canConfirmMatch(buildMatch('author', {players, fixtureId}), profileId, access)).toBe(
      expected,
    );
  },
);

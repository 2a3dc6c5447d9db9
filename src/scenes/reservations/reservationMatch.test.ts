import {buildMatchTemplate, findReservationMatch} from './reservationMatch';

const [ANA, TOM, EVA, LEO] = ['ana', 'tom', 'eva', 'leo'].map(profileId => ({profileId}));

function buildBooking(overrides = {}) {
  const startsAt = '2026-06-16T23:00:00-03:00';
  return {
    startsAt,
    bookedBy: TOM,
    players: [ANA],
    fixtureId: null,
    blockReason: null,
    ...overrides,
  };
}

describe('buildMatchTemplate', () => {
  it.each([
    [[ANA], 'singles', ['ana:1', 'tom:2']],
    [[EVA, ANA, LEO], 'doubles', ['ana:1', 'tom:1', 'eva:2', 'leo:2']],
  ])('starts the linked players %j as %s', (players, expectedFormat, expectedSides) => {
    const template = buildMatchTemplate(buildBooking({players}), ANA, []);

    expect(template.format).toBe(expectedFormat);
    expect(template.players.map(player => `${player.profileId}:${player.side}`)).toEqual(
      expectedSides,
    );
  });

  it("dates the match by the group's calendar", () => {
    expect(buildMatchTemplate(buildBooking(), ANA, []).playedOn).toBe('2026-06-16');
  });

  it.each([
    [[{id: 'fixture-1', opponent: TOM}], 'fixture-1'],
    [[], null],
  ])('with the open fixtures %j, sets fixtureId %s', (openFixtures, expectedId) => {
    const booking = buildBooking({fixtureId: 'fixture-1'});

    expect(buildMatchTemplate(booking, ANA, openFixtures).fixtureId).toBe(expectedId);
  });
});

describe('findReservationMatch', () => {
  it.each([
    ['2026-06-16', TOM, true],
    ['2026-06-17', TOM, false],
    ['2026-06-16', EVA, false],
  ])('given a match on %s against %j, finds it: %s', (playedOn, opponent, isFound) => {
    const match = {
      playedOn,
      fixtureId: null,
      players: [
        {...ANA, side: 1},
        {...opponent, side: 2},
      ],
    };

    expect(findReservationMatch(buildBooking(), [match]) === match).toBe(isFound);
  });
});

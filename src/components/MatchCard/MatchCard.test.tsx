import {buildMatch, buildMatchPlayer, parseSets} from '@dev/testing/matchFixtures';
import {render, screen} from '@testing-library/react-native';
import {MatchCard} from './MatchCard';

const match = buildMatch('ana', {
  players: [buildMatchPlayer(1, 'Ana', 'ana'), buildMatchPlayer(2, 'Tom', 'tom')],
  sets: parseSets('6-7(5-7) 7-6(10-8) 6-3'),
});

it.each([
  ['ana', '6 5 7 7 7 10 6 8 6 3'],
  ['tom', '7 7 6 5 6 8 7 10 3 6'],
])('puts the games and points of %s first in each set', (profileId, expectedNumbers) => {
  render(<MatchCard match={match} ownProfileId={profileId} onPress={jest.fn()} />);

  expect(
    screen
      .getAllByText(/^\d+$/)
      .map(text => text.props.children)
      .join(' '),
  ).toBe(expectedNumbers);
});

it("is read as one sentence from the viewer's side", () => {
  render(<MatchCard match={match} ownProfileId="tom" onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveAccessibleName(
    /^Tom lost to Ana 7–6 \(7–5\), 6–7 \(8–10\), 3–6\./,
  );
});

it('drops its badge when it is recycled for another match', () => {
  render(
    <MatchCard match={{...match, syncStatus: 'waiting'}} ownProfileId="ana" onPress={jest.fn()} />,
  );
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();

  screen.rerender(<MatchCard match={buildMatch('ana')} ownProfileId="ana" onPress={jest.fn()} />);

  expect(screen.queryByText('Waiting to sync')).toBeNull();
});

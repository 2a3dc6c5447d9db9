import {createConfirmedMatch, createTestClub} from '@dev/testing/levelFixtures';
import {createTestMatch, parseSets} from '@dev/testing/matchFixtures';
import {pressControl, renderSignedInApp} from '@dev/testing/renderApp';
import {fireEvent, screen} from '@testing-library/react-native';

let user;

beforeAll(async () => {
  const {players} = await createTestClub([3.5, 3.5]);
  [user] = players;
  await createConfirmedMatch(players, {
    playedOn: '2024-03-01',
    sets: parseSets('6-7(5-7) 7-6(7-5) 7-6(7-5)'),
  });
  await createTestMatch(user, {sets: parseSets('6-7(5-7) 6-7(5-7)')});
});

beforeEach(async () => {
  await renderSignedInApp(user);
  await pressControl('Stats', 'tab');
});

it('gives the evidence for the area to improve', async () => {
  expect(await screen.findByText('You won 2 of 5, against 50% overall.')).toBeOnTheScreen();
});

it('lets a screen reader step through the graph', async () => {
  await pressControl('All', 'radio');
  const graph = await screen.findByRole('slider', {name: 'Level over time'});

  fireEvent(graph, 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});

  expect(graph).toHaveAccessibilityValue({text: '1 Mar 2024: 3.55'});
});

it("opens only that opponent's matches from a head-to-head row", async () => {
  await pressControl(/Marta Silva/);

  expect(await screen.findByRole('button', {name: /lost to Marta Silva/})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /beat Tom Berg/})).toBeNull();
});

it("opens Player detail, with the user's side of the head-to-head first", async () => {
  await pressControl(/Tom Berg/);
  await pressControl('View player');

  expect(
    await screen.findByRole('button', {name: 'Head-to-head with Tom Berg: you won 1, lost 0'}),
  ).toBeOnTheScreen();
});

import {createConfirmedMatch, createTestClub} from '@dev/testing/levelFixtures';
import {pressControl, renderSignedInApp} from '@dev/testing/renderApp';
import {screen} from '@testing-library/react-native';

beforeEach(async () => {
  const {players} = await createTestClub([3.5, 3.5]);
  await createConfirmedMatch(players);
  await renderSignedInApp(players[0]);
  await pressControl(/beat Tom Berg/);
});

it('predicts a new match from the current levels', async () => {
  await pressControl('Rematch');
  await pressControl('6–4');
  await pressControl('6–3');

  expect(await screen.findByText('Level 3.55 to 3.60 once Tom confirms')).toBeOnTheScreen();
});

it('predicts an edit from the levels before the edited match', async () => {
  await pressControl('Edit');

  expect(await screen.findByText('Level 3.50 to 3.55 once Tom confirms')).toBeOnTheScreen();
});

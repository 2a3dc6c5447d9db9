import {createTestMatch} from '@dev/testing/matchFixtures';
import {pressControl, renderSignedInApp} from '@dev/testing/renderApp';
import {createTestUser} from '@dev/testing/testUser';
import {screen} from '@testing-library/react-native';

let match;
let phone;

beforeEach(async () => {
  const user = await createTestUser();
  match = await createTestMatch(user);
  phone = await renderSignedInApp(user);
  await pressControl(/beat Marta Silva/);
});

it('shares the result as text', async () => {
  await pressControl('Share');

  expect(phone.sharing.shareText).toHaveBeenCalledWith(
    `Ana Ribeiro beat Marta Silva 6–4, 6–3\nSunday 1 March 2026\ntramline://match/${match.id}`,
  );
});

it('opens a rematch with the same opponent', async () => {
  await pressControl('Rematch');

  expect(await screen.findByRole('button', {name: 'Change Marta Silva'})).toBeOnTheScreen();
});

import {createTestMatch} from '@dev/testing/matchFixtures';
import {pressControl, renderSignedInApp} from '@dev/testing/renderApp';
import {createTestUser} from '@dev/testing/testUser';
import {screen} from '@testing-library/react-native';
import {preventScoreBreaks} from '@/i18n/lineBreaks';

let phone;

beforeEach(async () => {
  const user = await createTestUser();
  await createTestMatch(user);
  phone = await renderSignedInApp(user);
  for (const label of ['Add match', 'Marta Silva', '6–2', '6–1']) {
    await pressControl(label);
  }
});

describe('when storage rejects the write', () => {
  let setItem;

  beforeEach(async () => {
    // redux-persist logs the failed write.
    jest.spyOn(console, 'error').mockImplementation();
    setItem = jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressControl('Save match');
    await screen.findByText(/storage isn't responding/);
  });

  it('stays filled', () => {
    expect(screen.getByLabelText("Set 2, opponent's games")).toHaveDisplayValue('1');
  });

  it('saves on Retry', async () => {
    setItem.mockRestore();

    await pressControl('Retry');

    expect(await screen.findByText('You won')).toBeOnTheScreen();
  });
});

it('shows the winner as soon as the score decides the match', () => {
  expect(screen.getByText(preventScoreBreaks('You win 6–2, 6–1'))).toBeOnTheScreen();
});

it('keeps the opponent when the format changes', async () => {
  await pressControl('Doubles', 'radio');

  expect(screen.getByRole('button', {name: 'Change Marta Silva'})).toBeOnTheScreen();
});

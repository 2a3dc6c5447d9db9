import {pressControl, renderSignedInApp} from '@dev/testing/renderApp';
import {createActiveSeason} from '@dev/testing/seasonFixtures';
import {screen} from '@testing-library/react-native';

describe('with an unconfirmed result', () => {
  beforeEach(async () => {
    const {ana, tom, marta, createPendingResult} = await createActiveSeason();
    await createPendingResult(tom, marta);
    await renderSignedInApp(ana);
    for (const name of [/My division/, 'Barrage seasons', /Close season/]) {
      await pressControl(name);
    }
    await screen.findByText('Unconfirmed results');
  });

  it('asks for a decision before closing', async () => {
    await pressControl('Close season');

    expect(screen.getByText(/Confirm these results, or choose/)).toBeOnTheScreen();
  });

  it('closes once the result is left out', async () => {
    await pressControl(/Leave these results out/, 'switch');
    await pressControl('Close season');
    await pressControl('Close and move players');

    expect(await screen.findByText('Division 1 winner')).toBeOnTheScreen();
  });
});

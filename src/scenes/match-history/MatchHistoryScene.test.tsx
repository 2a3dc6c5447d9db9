import {buildPlayers, createTestMatch, parseSets} from '@dev/testing/matchFixtures';
import {pressControl, renderSignedInApp, typeText} from '@dev/testing/renderApp';
import {createTestUser} from '@dev/testing/testUser';
import {act, screen, waitFor} from '@testing-library/react-native';

function listOpponentNames() {
  return screen
    .queryAllByRole('button', {name: /^Ana Ribeiro (beat|lost to)/})
    .map(card => card.props.accessibilityLabel.match(/(?:beat|lost to) (\S+)/)[1]);
}

describe.each([true, false])('with isOnline %s', isOnline => {
  beforeEach(async () => {
    const user = await createTestUser();
    await createTestMatch(user, {players: buildPlayers(user, 'João')});
    await createTestMatch(user, {players: buildPlayers(user, 'Tom'), sets: parseSets('4-6 3-6')});
    const phone = await renderSignedInApp(user);
    await screen.findByText('Last matches');
    act(() => phone.connectivity.setOnline(isOnline));
    await pressControl('Matches', 'tab');
  });

  it('filters by result', async () => {
    await pressControl('Losses');

    await waitFor(() => expect(listOpponentNames()).toEqual(['Tom']));
  });

  it('searches without regard to case, accents or spaces', async () => {
    await pressControl('Search');

    await typeText('Search by player name', '  JOAO ');

    await waitFor(() => expect(listOpponentNames()).toEqual(['João']));
  });

  it('offers Reset for a filter without results', async () => {
    await pressControl('Doubles');

    await pressControl('Reset filters');

    await waitFor(() => expect(listOpponentNames()).toHaveLength(2));
  });
});

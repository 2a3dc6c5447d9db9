import {pressControl, renderSignedInApp, typeText} from '@dev/testing/renderApp';
import {createDraftSeason, createSeasonClub} from '@dev/testing/seasonFixtures';
import {screen} from '@testing-library/react-native';
import {NETWORK_FAILURE} from '@/services/apiTransport';

async function openBarrage(user) {
  const phone = await renderSignedInApp(user);
  await pressControl('Groups', 'tab');
  await pressControl(/Admin/);
  await pressControl(/No season yet/);
  return phone;
}

it('stores one season when the response to its creation is lost', async () => {
  const {ana, seasonsPath} = await createSeasonClub();
  const phone = await openBarrage(ana);
  await pressControl('New season');
  await typeText('Season name', 'Spring');
  await pressControl('Continue to players');
  await pressControl('Review season');
  jest.spyOn(phone, 'interceptRequest').mockImplementationOnce(async (_request, forwardRequest) => {
    await forwardRequest();
    return NETWORK_FAILURE;
  });
  await pressControl('Start season');

  await pressControl('Retry');

  await screen.findByText('Your fixtures');
  expect((await ana.get(seasonsPath)).body.items).toMatchObject([
    {name: 'Spring', status: 'active'},
  ]);
});

describe('a draft of two full divisions', () => {
  let club;

  beforeEach(async () => {
    club = await createDraftSeason(undefined, 2);
    await openBarrage(club.ana);
    await pressControl(/Draft/);
  });

  async function moveTom(destination: RegExp) {
    await pressControl(/Division 1 · 6 fixtures/);
    await pressControl('Move Tom Berg to…');
    await pressControl(destination, 'radio');
    await pressControl('Review season');
  }

  it('names a division that has too many players', async () => {
    await moveTom(/Division 2/);

    expect(screen.getByText(/Division 2 has more than 4 players/)).toBeOnTheScreen();
  });

  it('is saved without a player who is not playing', async () => {
    await moveTom(/Not playing/);

    await pressControl('Save draft');

    await screen.findByText('Draft saved.');
    expect((await club.ana.get(club.path)).body.divisions[0].standings).toHaveLength(3);
  });

  it('is deleted after a confirmation', async () => {
    await pressControl('Delete draft');

    await pressControl('Delete');

    await screen.findByText('Draft deleted.');
    expect((await club.ana.get(club.path)).status).toBe(404);
  });
});

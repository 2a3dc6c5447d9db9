import {pressControl, renderSignedInApp} from '@dev/testing/renderApp';
import {createActiveSeason} from '@dev/testing/seasonFixtures';
import {screen, waitFor} from '@testing-library/react-native';

describe('a closed season, opened from the inbox', () => {
  let club;
  let phone;

  beforeAll(async () => {
    club = await createActiveSeason(undefined, 2);
    await club.createConfirmedResult(club.tom, club.marta);
    await club.ana.post(`${club.path}/close`);
  });

  beforeEach(async () => {
    phone = await renderSignedInApp(club.tom);
    await pressControl(/^Notifications/);
    await pressControl(/Summer has started/);
    await screen.findByText('Who moved');
  });

  it('is shared as text', async () => {
    const expectedText = [
      'Summer',
      '1 Jan – 31 Aug 2026 · Closed',
      '',
      'Division 1',
      '1. Tom Berg: 3 points (1 W, 0 L)',
      '2. Marta Silva: 1 point (0 W, 1 L)',
      '3. Ana Ribeiro: 0 points (0 W, 0 L)',
      '4. Paulo Nunes: 0 points (0 W, 0 L) ↓',
      '',
      'Division 2',
      '1. Iris Chen: 0 points (0 W, 0 L) ↑',
    ].join('\n');

    await pressControl('Share standings');
    await pressControl('All divisions');

    await waitFor(() =>
      expect(phone.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(expectedText)),
    );
  });

  it("shows a member none of the organiser's tools", () => {
    expect(screen.queryByRole('button', {name: 'Barrage seasons'})).toBeNull();
  });

  it("does not offer to edit the author's match", async () => {
    await pressControl(/^6–\u20604/);

    await screen.findByText(/part of a closed season/);
    expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
  });
});

import {createPendingMatch, parseSets} from '@dev/testing/matchFixtures';
import {pressControl, renderSignedInApp} from '@dev/testing/renderApp';
import {act, screen, waitFor} from '@testing-library/react-native';

let pendingMatch;
let phone;

beforeEach(async () => {
  pendingMatch = await createPendingMatch();
  await pendingMatch.opponent.patch('/me/notification-settings', {groups: false});
  phone = await renderSignedInApp(pendingMatch.opponent);
});

it('opens the subject of a notification', async () => {
  await pressControl('Notifications, 1 unread');

  await pressControl(/Ana Ribeiro logged your match: 4–6, 3–6/);

  expect(await screen.findByRole('button', {name: 'Confirm'})).toBeOnTheScreen();
});

it('clears the badge once the inbox has been opened', async () => {
  await pressControl('Notifications, 1 unread');
  await screen.findByText(/logged your match/);

  await pressControl('Back');

  expect(await screen.findByRole('button', {name: 'Notifications'})).toBeOnTheScreen();
});

it('registers the device for push after sign-in', async () => {
  const {token} = await phone.push.requestDevice();

  await waitFor(() => expect(phone.push.registeredToken).toBe(token));
});

it('updates the badge when a push arrives', async () => {
  const {author, request, path} = pendingMatch;
  await screen.findByRole('button', {name: 'Notifications, 1 unread'});
  await author.put(path, {...request, version: 2, sets: parseSets('6-0 6-0')});

  act(() => phone.push.emitMessage({notificationId: 2, category: 'matches'}));

  expect(await screen.findByRole('button', {name: 'Notifications, 2 unread'})).toBeOnTheScreen();
});

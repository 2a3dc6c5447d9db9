import {buildPlayers, createPendingMatch, parseSets} from '../../../dev/testing/matchFixtures';
import {listEvents} from '../../../dev/testing/notificationFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {deliverDuePushes} from './pushService';

const server = setUpTestServer();
const sendPush = jest.spyOn(server.pushSender, 'sendPush');

let author;
let opponent;
let request;
let path;
let device;

beforeEach(async () => {
  ({author, opponent, request, path} = await createPendingMatch(server));
  await opponent.post('/notifications/read', {lastSeenId: Number.MAX_SAFE_INTEGER});
  await deliverDuePushes(server.context);
  device = {token: crypto.randomUUID(), platform: 'ios'};
  await opponent.post('/devices', device);
  sendPush.mockClear();
});

function editScore(version = 2) {
  return author.put(path, {...request, version, sets: parseSets('6-0 6-1')});
}

async function getUnreadCount() {
  return (await opponent.get('/notifications/unread-count')).body.unreadCount;
}

it("tells the opponent of an entry, an edit and a deletion, from the opponent's side", async () => {
  await editScore();
  await author.delete(path);

  expect(await listEvents(opponent, 'match')).toEqual([
    {type: 'match_deleted', previousScore: '0–6, 1–6'},
    {type: 'match_edited', matchId: request.id, score: '0–6, 1–6', previousScore: '4–6, 3–6'},
    {type: 'match_entered', matchId: request.id, score: '4–6, 3–6'},
  ]);
});

it('tells a player whom an edit removes', async () => {
  await author.put(path, {...request, version: 2, players: buildPlayers(author, 'Marta')});

  expect(await listEvents(opponent, 'match_player_removed')).toHaveLength(1);
});

it('tells the author only of what the opponent does', async () => {
  await opponent.post(`${path}/dispute`, {version: 1});

  expect(await listEvents(author, 'match')).toEqual([
    {type: 'match_disputed', matchId: request.id, score: '6–4, 6–3'},
  ]);
});

it('keeps a notification unread that arrived after the last one seen', async () => {
  await editScore(2);
  const [lastSeen] = (await opponent.get('/notifications')).body.items;
  await editScore(3);

  await opponent.post('/notifications/read', {lastSeenId: lastSeen.id});

  expect(await getUnreadCount()).toBe(1);
});

it('changes only the toggles that a patch names', async () => {
  await opponent.patch('/me/notification-settings', {matches: false, groups: false});

  const {body} = await opponent.patch('/me/notification-settings', {groups: true, barrage: false});

  expect(body).toEqual({matches: false, groups: true, barrage: false, reservations: true});
});

describe('a category whose toggle is off', () => {
  beforeEach(async () => {
    await opponent.patch('/me/notification-settings', {matches: false});
    await editScore();
    await deliverDuePushes(server.context);
  });

  it('is listed', async () => {
    expect(await listEvents(opponent, 'match_edited')).toHaveLength(1);
  });

  it('is not unread', async () => {
    expect(await getUnreadCount()).toBe(0);
  });

  it('is not pushed', () => {
    expect(sendPush).not.toHaveBeenCalled();
  });
});

describe('push', () => {
  it('reaches a registered device once', async () => {
    await editScore();

    await Promise.all([deliverDuePushes(server.context), deliverDuePushes(server.context)]);

    expect(sendPush.mock.calls).toMatchObject([[device, {category: 'matches'}]]);
  });

  it('goes on after a failed delivery', async () => {
    sendPush.mockRejectedValueOnce(new Error('vendor is unavailable'));
    await editScore(2);
    await editScore(3);

    await deliverDuePushes(server.context);

    expect(sendPush).toHaveBeenCalledTimes(2);
  });

  it('stops after the device signs out', async () => {
    await server.client.post('/auth/signout', opponent.session);
    await editScore();

    await deliverDuePushes(server.context);

    expect(sendPush).not.toHaveBeenCalled();
  });
});

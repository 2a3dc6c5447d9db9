import {createTestGroup} from '../../../dev/testing/groupFixtures';
import {createConfirmedMatch, createTestClub} from '../../../dev/testing/levelFixtures';
import {createTestMatch} from '../../../dev/testing/matchFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const server = setUpTestServer();
let ana;
let tom;
let iris;
let groupId;
let tomPath;

beforeEach(async () => {
  const {players, group} = await createTestClub([3.5, 3.5, 3.5], server);
  [ana, tom, iris] = players;
  groupId = group.id;
  tomPath = `/groups/${groupId}/members/${tom.id}`;
});

it("returns a member's figures and level history", async () => {
  await createConfirmedMatch([tom, iris], {groupId});

  expect((await ana.get(tomPath)).body).toMatchObject({
    displayName: 'Tom Berg',
    level: 3.55,
    wins: 1,
    losses: 0,
    winRate: 100,
    streak: 'W1',
    currentDivision: null,
    levelHistory: [
      {date: '2026-02-28', level: 3.5},
      {date: '2026-03-01', level: 3.55},
    ],
  });
});

it("returns the member's results against the caller", async () => {
  await createConfirmedMatch([ana, tom]);
  await createConfirmedMatch([tom, iris]);

  expect((await ana.get(tomPath)).body.headToHead).toEqual({wins: 0, losses: 1, winRate: 0});
});

it('counts every match, but lists only those that the caller may read', async () => {
  const otherGroup = await createTestGroup(tom, [iris]);
  const ownMatch = await createConfirmedMatch([tom, ana]);
  const groupMatch = await createConfirmedMatch([tom, iris], {groupId});
  await createConfirmedMatch([tom, iris], {groupId: otherGroup.id});
  await createConfirmedMatch([tom, iris]);

  expect((await ana.get(tomPath)).body).toMatchObject({
    wins: 4,
    recentMatches: [{id: groupMatch.id}, {id: ownMatch.id}],
  });
});

it('lists at most 10 matches', async () => {
  await Promise.all(Array.from({length: 11}, () => createTestMatch(tom, {groupId})));

  expect((await ana.get(tomPath)).body.recentMatches).toHaveLength(10);
});

it('returns 403 to a caller outside the group', async () => {
  const outsider = await server.createUser();

  expect((await outsider.get(tomPath)).status).toBe(403);
});

it('returns 404 for a player whose entry request is pending', async () => {
  const applicant = await server.createUser();
  await applicant.post(`/groups/${groupId}/requests`);

  expect((await ana.get(`/groups/${groupId}/members/${applicant.id}`)).status).toBe(404);
});

import {describeContract} from '../testing/describeContract';
import {createApplicant} from '../testing/groupFixtures';
import {buildPlayers, confirmTestMatch, createPendingMatch} from '../testing/matchFixtures';

async function listPoints(user, group) {
  const {body} = await user.get(`/groups/${group.id}/ranking`);
  return body.items.map(entry => entry.points);
}

describeContract(server => {
  it('gives 3 points for a confirmed win and 1 for the loss', async () => {
    const {author, opponent, group, match} = await createPendingMatch(server);
    await confirmTestMatch(opponent, match);

    const {body} = await opponent.get(`/groups/${group.id}/ranking`);

    expect(body.items).toMatchObject([
      {rank: 1, player: {profileId: author.id}, points: 3, wins: 1, losses: 0, setDifference: 2},
      {rank: 2, player: {profileId: opponent.id}, points: 1, wins: 0, losses: 1, setDifference: -2},
    ]);
  });

  it('gives no points for a pending match', async () => {
    const {author, group} = await createPendingMatch(server);

    expect(await listPoints(author, group)).toEqual([0, 0]);
  });

  it.each([
    ['without the group', () => ({groupId: null})],
    [
      'with guests',
      (author, opponent) => ({
        format: 'doubles',
        players: buildPlayers(author, 'Rafa', 'Duda', opponent),
      }),
    ],
  ])('gives no points for a confirmed match %s', async (_description, buildOverrides) => {
    const {author, opponent, group, request, path} = await createPendingMatch(server);
    const {body: match} = await author.put(path, {
      ...request,
      ...buildOverrides(author, opponent),
      version: 2,
    });
    await confirmTestMatch(opponent, match);

    expect(await listPoints(author, group)).toEqual([0, 0]);
  });

  it('returns 403 for the ranking of a group that has not approved the caller', async () => {
    const {group} = await createPendingMatch(server);
    const applicant = await createApplicant(group.id, 'Rui Matos', server);

    expect((await applicant.get(`/groups/${group.id}/ranking`)).status).toBe(403);
  });
});

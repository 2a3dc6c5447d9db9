import {requireSuccess} from './apiClient';
import {buildReservationRequest, createTestCourt, createTestReservation} from './courtFixtures';
import {createTestMatch} from './matchFixtures';
import {createActiveSeason} from './seasonFixtures';

const PAGE = {cursor: '', limit: 5};
const BLOCK_PERIOD = {
  startsOn: '2026-06-20',
  startTime: '08:00',
  endsOn: '2026-06-21',
  endTime: '24:00',
};

/**
 * Creates a club with one of everything. Returns its admin, a value for each path parameter, and a
 * valid body or query for each route that takes one.
 */
export async function createSampleRequests(server) {
  const {ana, tom, marta, paulo, group, season, input, ...club} = await createActiveSeason(server);
  const applicant = await server.createUser();
  await applicant.post(`/groups/${group.id}/requests`);
  const draft = await requireSuccess(ana.post(club.seasonsPath, input));
  const ownMatch = club.buildResultRequest(ana, tom);
  await createTestMatch(ana, ownMatch);
  const opponentMatch = await club.createPendingResult(marta, ana);
  const court = await createTestCourt(ana, group);
  const reservation = await createTestReservation(ana, court, '2026-06-16 18:00-19:00');
  const invite = await requireSuccess(ana.get(`/groups/${group.id}/invite`));
  const fixtureId = club.findFixtureId(ana, paulo);
  const {email, password, session} = tom;

  const params = {
    groupId: group.id,
    memberId: tom.id,
    playerId: tom.id,
    profileId: tom.id,
    applicantId: applicant.id,
    matchId: ownMatch.id,
    seasonId: season.id,
    fixtureId,
    courtId: court.id,
    reservationId: reservation.id,
    photoKey: crypto.randomUUID(),
  };
  const requestsByRoute = {
    'POST /auth/signup': {body: {email: `new.${email}`, password}},
    'POST /auth/signin': {body: {email, password}},
    'POST /auth/refresh': {body: {refreshToken: session.refreshToken}},
    'POST /auth/signout': {body: {refreshToken: session.refreshToken}},
    'POST /auth/forgot': {body: {email, language: 'pt'}},
    'POST /auth/reset': {body: {email, code: '123456', password}},
    'PATCH /me': {body: {displayName: 'Ana', hand: 'left', startingLevel: 4}},
    'DELETE /me': {body: {password}},
    'PATCH /me/notification-settings': {body: {matches: false}},
    'POST /devices': {body: {token: 'token', platform: 'ios'}},
    'GET /notifications': {query: PAGE},
    'POST /notifications/read': {body: {lastSeenId: 1}},
    'POST /matches': {
      body: {...club.buildResultRequest(ana, paulo), version: 1, allowDuplicate: true},
    },
    'GET /matches': {
      query: {
        ...PAGE,
        format: 'singles',
        groupId: group.id,
        result: 'win',
        search: 'to',
        opponentKey: tom.id,
      },
    },
    'PUT /matches/:matchId': {body: {...ownMatch, version: 2}},
    'POST /matches/:matchId/confirm': {params: {matchId: opponentMatch.id}, body: {version: 1}},
    'POST /matches/:matchId/dispute': {
      params: {matchId: opponentMatch.id},
      body: {version: 1, reason: 'Set 2'},
    },
    'POST /groups': {body: {name: 'Hill Park', city: 'Recife', timeZone: 'UTC'}},
    'PATCH /groups/:groupId': {body: group},
    'GET /public-groups': {query: {...PAGE, search: 'lake'}},
    'GET /invites/group': {query: invite},
    'POST /invites/accept': {body: invite},
    'GET /groups/:groupId/matches': {query: PAGE},
    'PATCH /groups/:groupId/members/:memberId': {
      body: {role: 'member', permissions: ['manage_courts']},
    },
    'POST /groups/:groupId/seasons': {body: input},
    'PUT /seasons/:seasonId': {params: {seasonId: draft.id}, body: input},
    'DELETE /seasons/:seasonId': {params: {seasonId: draft.id}},
    'PATCH /seasons/:seasonId': {body: {endsOn: '2026-09-30'}},
    'POST /seasons/:seasonId/close': {body: {excludeUnconfirmed: true}},
    'POST /fixtures/:fixtureId/walkover': {body: {winnerId: paulo.id}},
    'POST /groups/:groupId/courts': {body: court},
    'PATCH /courts/:courtId': {body: court},
    'GET /courts/:courtId/slots': {query: {date: '2026-06-16'}},
    'GET /courts/:courtId/block-conflicts': {query: BLOCK_PERIOD},
    'POST /courts/:courtId/blocks': {
      body: {
        ...BLOCK_PERIOD,
        id: crypto.randomUUID(),
        reason: 'Rain',
        cancelReservationIds: [reservation.id],
      },
    },
    'POST /reservations': {
      body: buildReservationRequest(court, '2026-06-17 18:00-19:00', {
        playerIds: [paulo.id],
        fixtureId,
      }),
    },
  };
  return {admin: ana, params, requestsByRoute};
}

import {
  canConfirmMatch,
  confirmMatchSchema,
  disputeMatchSchema,
  isAuthorOpponent,
  isOpenToDispute,
} from '@tramline/domain';
import {HttpError} from '../../backend/src/http/errors';
import {assertCurrentVersion} from '../../backend/src/matches/confirmationService';
import {assertAllowed} from './groupRoutes';
import {requireMatch} from './matchRoutes';
import type {Routes, ServerState} from './types';

export function createConfirmationRoutes(state: ServerState): Routes {
  return {
    'POST /matches/:id/confirm': ({profileId, ids: [matchId], body}) => {
      const {version} = confirmMatchSchema.parse(body);
      const match = requireMatch(state, matchId);
      assertAllowed(canConfirmMatch(match, profileId), 'an opponent');
      assertCurrentVersion(match, version);
      if (match.status === 'disputed') {
        throw new HttpError(409, 'match_disputed', `match ${matchId} is disputed`);
      }
      return {status: 200, body: Object.assign(match, {status: 'confirmed', reviewEndsAt: null})};
    },

    'POST /matches/:id/dispute': ({profileId, ids: [matchId], body}) => {
      const {version, reason} = disputeMatchSchema.parse(body);
      const match = requireMatch(state, matchId);
      assertAllowed(isAuthorOpponent(match, profileId), 'an opponent');
      assertCurrentVersion(match, version);
      if (isOpenToDispute(match, new Date())) {
        Object.assign(match, {
          status: 'disputed',
          wasEverDisputed: true,
          disputeReason: reason || null,
          reviewEndsAt: null,
        });
      } else if (match.status !== 'disputed') {
        throw new HttpError(422, 'dispute_closed', `review of match ${matchId} has ended`);
      }
      return {status: 200, body: match};
    },
  };
}

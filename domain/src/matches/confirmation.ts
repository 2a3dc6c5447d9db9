import moment from 'moment';
import {z} from 'zod';
import {createTextSchema} from '../common/schemas';
import {hasPermission, type MemberAccess} from '../groups';
import {isAuthorOpponent} from './players';
import {versionSchema} from './schemas';
import type {Match} from './types';

const REVIEW_DAYS = 7;
export const MAX_DISPUTE_REASON_LENGTH = 200;

const disputeReasonSchema = createTextSchema(0, MAX_DISPUTE_REASON_LENGTH);
export const confirmMatchSchema = z.object({version: versionSchema});
export const disputeMatchSchema = confirmMatchSchema.extend({
  reason: disputeReasonSchema.nullish(),
});

export type ConfirmMatchRequest = z.infer<typeof confirmMatchSchema>;
export type DisputeMatchRequest = z.infer<typeof disputeMatchSchema>;

/** `receivedAt` is when the server received the entry or the edit. */
export function computeReviewEnd(receivedAt: Date): string {
  return moment.utc(receivedAt).add(REVIEW_DAYS, 'days').toISOString();
}

/** `access` is the profile's active membership in the match's group, if it has one. */
export function canConfirmMatch(match: Match, profileId: string, access?: MemberAccess): boolean {
  const isOrganiser = access !== undefined && hasPermission(access, 'manage_barrage');
  return (
    isAuthorOpponent(match, profileId) ||
    (isOrganiser && match.fixtureId !== null && match.createdBy !== profileId)
  );
}

export function isOpenToDispute({status, reviewEndsAt}: Match, now: Date): boolean {
  return status === 'pending' || (reviewEndsAt !== null && moment(reviewEndsAt).isAfter(now));
}

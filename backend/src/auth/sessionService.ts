import type {Session} from '@tramline/domain';
import moment from 'moment';
import type {Context} from '../context';
import type {Queryable} from '../database/database';
import {HttpError} from '../http/errors';
import {computeSha256, generateToken} from './secrets';
import {
  clearPreviousRefreshToken,
  deleteExpiredSessions,
  deleteSession,
  findSessionByAccessToken,
  insertSession,
  rotateSessionTokens,
  type StoredTokens,
} from './sessionQueries';

const ACCESS_TOKEN_MINUTES = 15;
const REFRESH_TOKEN_DAYS = 90;

function generateTokenPair(now: Date): Omit<Session, 'profileId'> & {stored: StoredTokens} {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  const stored = {
    accessTokenHash: computeSha256(accessToken),
    accessExpiresAt: moment.utc(now).add(ACCESS_TOKEN_MINUTES, 'minutes').toDate(),
    refreshTokenHash: computeSha256(refreshToken),
    refreshExpiresAt: moment.utc(now).add(REFRESH_TOKEN_DAYS, 'days').toDate(),
  };
  return {accessToken, refreshToken, stored};
}

export async function startSession(
  database: Queryable,
  profileId: string,
  now: Date,
): Promise<Session> {
  const {accessToken, refreshToken, stored} = generateTokenPair(now);
  await insertSession(database, profileId, stored);
  return {profileId, accessToken, refreshToken};
}

export async function refreshSession(
  {database, clock}: Context,
  presentedToken: string,
): Promise<Session> {
  const now = clock.getNow();
  const {accessToken, refreshToken, stored} = generateTokenPair(now);
  const profileId = await rotateSessionTokens(database, computeSha256(presentedToken), stored, now);
  if (!profileId) {
    throw new HttpError(401, 'unauthenticated', 'refreshToken is unknown or expired');
  }
  return {profileId, accessToken, refreshToken};
}

/** Returns the id of the profile that `accessToken` belongs to. */
export async function verifyAccessToken(
  {database, clock}: Context,
  accessToken: string,
): Promise<string> {
  const tokenHash = computeSha256(accessToken);
  const session = await findSessionByAccessToken(database, tokenHash, clock.getNow());
  if (!session) {
    throw new HttpError(401, 'unauthenticated', 'bearer token is missing, unknown or expired');
  }
  if (session.hasPreviousRefreshToken) {
    await clearPreviousRefreshToken(database, tokenHash);
  }
  return session.profileId;
}

export async function endSession({database}: Context, refreshToken: string): Promise<void> {
  await deleteSession(database, computeSha256(refreshToken));
}

export async function purgeExpiredSessions({database, clock}: Context): Promise<void> {
  await deleteExpiredSessions(database, clock.getNow());
}

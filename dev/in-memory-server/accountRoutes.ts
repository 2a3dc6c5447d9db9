import {randomUUID} from 'node:crypto';
import {
  accountDeletionSchema,
  computeResetCodeExpiry,
  DEFAULT_LEVEL,
  DELETED_PLAYER_NAME,
  EXPIRED_CODE_VIOLATION,
  passwordResetSchema,
  profilePatchSchema,
  refreshTokenSchema,
  resetCodeRequestSchema,
  signInSchema,
  signUpSchema,
  validateResetAttempt,
  type RegisteredPlayer,
  type Session,
} from '@tramline/domain';
import {generateResetCode} from '../../backend/src/auth/generateResetCode';
import {assertNoViolations, createViolationError, HttpError} from '../../backend/src/http/errors';
import type {Routes, ServerState, StoredAccount} from './types';

/** An account's tokens are fixed and never expire. */
function buildSession(profileId: string): Session {
  return {profileId, accessToken: `access:${profileId}`, refreshToken: `refresh:${profileId}`};
}

export function requireSession(
  {accounts}: ServerState,
  tokenName: 'accessToken' | 'refreshToken',
  token?: string,
): Session {
  const session = [...accounts.keys()]
    .map(buildSession)
    .find(candidate => candidate[tokenName] === token);
  if (!session) {
    throw new HttpError(401, 'unauthenticated', `${tokenName} is unknown`);
  }
  return session;
}

export function findAccountByEmail(
  {accounts}: ServerState,
  email: string,
): StoredAccount | undefined {
  return [...accounts.values()].find(account => account.profile.email === email);
}

export function getLastResetCode(state: ServerState, email: string): string | undefined {
  return findAccountByEmail(state, email)?.resetCode?.code;
}

function eraseAccount({accounts, groups, matches}: ServerState, profileId: string): void {
  accounts.delete(profileId);
  groups.forEach(group => group.statusByProfileId.delete(profileId));
  for (const player of [...matches.values()].flatMap(match => match.players)) {
    if (player.profileId === profileId) {
      Object.assign(player, {displayName: DELETED_PLAYER_NAME, level: null});
    }
  }
}

export function getPlayer({accounts}: ServerState, profileId: string): RegisteredPlayer {
  const {displayName, photoKey, level} = accounts.get(profileId)!.profile;
  return {profileId, displayName: displayName ?? '', photoKey, level};
}

export function createAccountRoutes(state: ServerState): Routes {
  return {
    'POST /auth/signup': ({body}) => {
      const {email, password} = signUpSchema.parse(body);
      if (findAccountByEmail(state, email)) {
        throw new HttpError(409, 'email_taken', 'email already has an account');
      }
      const id = randomUUID();
      state.accounts.set(id, {
        password,
        profile: {
          id,
          email,
          displayName: null,
          hand: 'right',
          startingLevel: DEFAULT_LEVEL,
          isStartingLevelLocked: false,
          level: DEFAULT_LEVEL,
          photoKey: null,
        },
      });
      return {status: 201, body: buildSession(id)};
    },

    'POST /auth/signin': ({body}) => {
      const {email, password} = signInSchema.parse(body);
      const account = findAccountByEmail(state, email);
      if (account?.password !== password) {
        throw new HttpError(401, 'invalid_credentials', 'email and password match no account');
      }
      return {status: 200, body: buildSession(account.profile.id)};
    },

    'POST /auth/refresh': ({body}) => ({
      status: 200,
      body: requireSession(state, 'refreshToken', refreshTokenSchema.parse(body).refreshToken),
    }),

    'POST /auth/signout': () => ({status: 204}),

    'POST /auth/forgot': ({body}) => {
      const account = findAccountByEmail(state, resetCodeRequestSchema.parse(body).email);
      if (account) {
        const expiresAt = computeResetCodeExpiry(new Date());
        account.resetCode = {code: generateResetCode(), attemptCount: 0, expiresAt};
      }
      return {status: 202};
    },

    'POST /auth/reset': ({body}) => {
      const {email, code, password} = passwordResetSchema.parse(body);
      const account = findAccountByEmail(state, email);
      const resetCode = account?.resetCode;
      if (!resetCode || resetCode.expiresAt <= new Date()) {
        throw createViolationError([EXPIRED_CODE_VIOLATION]);
      }
      resetCode.attemptCount += 1;
      assertNoViolations(validateResetAttempt(resetCode.attemptCount, resetCode.code === code));
      account.password = password;
      account.resetCode = undefined;
      return {status: 204};
    },

    'GET /me': ({profileId}) => ({status: 200, body: state.accounts.get(profileId)!.profile}),

    'PATCH /me': ({profileId, body}) => {
      const profile = Object.assign(
        state.accounts.get(profileId)!.profile,
        profilePatchSchema.parse(body),
      );
      profile.level = profile.startingLevel;
      return {status: 200, body: profile};
    },

    'DELETE /me': ({profileId, body}) => {
      if (accountDeletionSchema.parse(body).password !== state.accounts.get(profileId)!.password) {
        throw new HttpError(422, 'wrong_password', 'password does not match the account');
      }
      eraseAccount(state, profileId);
      return {status: 204};
    },
  };
}

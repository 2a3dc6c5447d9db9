import {randomUUID} from 'node:crypto';
import {
  DEFAULT_LEVEL,
  profilePatchSchema,
  refreshTokenSchema,
  signInSchema,
  signUpSchema,
  type Session,
} from '@tramline/domain';
import {HttpError} from '../../backend/src/http/errors';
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

    'GET /me': ({profileId}) => ({status: 200, body: state.accounts.get(profileId)!.profile}),

    'PATCH /me': ({profileId, body}) => {
      const profile = Object.assign(
        state.accounts.get(profileId)!.profile,
        profilePatchSchema.parse(body),
      );
      profile.level = profile.startingLevel;
      return {status: 200, body: profile};
    },
  };
}

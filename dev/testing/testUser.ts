import type {Credentials, ProfilePatch, Session} from '@tramline/domain';
import {createMethods, createTestClient, requireSuccess} from './apiClient';

export type TestUser = ReturnType<typeof buildTestUser>;

/** The user's requests sign in again after a 401, so a test can advance the clock freely. */
function buildTestUser(apiUrl: string, credentials: Credentials, session: Session) {
  let client = createTestClient(apiUrl, session.accessToken);

  const methods = createMethods(async (method, path, body) => {
    const response = await client.sendRequest(method, path, body);
    if (response.status !== 401) {
      return response;
    }
    const signInResponse = await client.post('/auth/signin', credentials);
    client = createTestClient(apiUrl, signInResponse.body.accessToken);
    return client.sendRequest(method, path, body);
  });
  return {...credentials, ...methods, id: session.profileId, session};
}

/** `apiUrl` defaults to the backend that scene tests and end-to-end tests share. */
export async function createTestUser(
  profile: ProfilePatch = {},
  apiUrl = process.env.TRAMLINE_API_URL,
) {
  const credentials = {email: `${crypto.randomUUID()}@example.com`, password: 'forehand1'};
  const session = await requireSuccess(createTestClient(apiUrl).post('/auth/signup', credentials));
  const user = buildTestUser(apiUrl, credentials, session);
  await requireSuccess(user.patch('/me', {displayName: 'Ana Ribeiro', ...profile}));
  return user;
}

export async function signInTestUser(
  credentials: Credentials,
  apiUrl = process.env.TRAMLINE_API_URL,
) {
  const session = await requireSuccess(createTestClient(apiUrl).post('/auth/signin', credentials));
  return buildTestUser(apiUrl, credentials, session);
}

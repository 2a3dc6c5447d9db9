import {once} from 'node:events';
import type {ProfilePatch} from '@tramline/domain';
import express from 'express';
import {getLastResetCode} from '../in-memory-server/accountRoutes';
import {createInMemoryServer, type InMemoryServer} from '../in-memory-server/server';
import {createTestClient} from './apiClient';
import {fetchLastCode} from './mailbox';
import {createTestUser} from './testUser';

/** Serves the in-memory server over HTTP, so that one client can test both servers. */
function setUpInMemoryServer(server: InMemoryServer) {
  const app = express().use(express.json(), ({method, path, query, body, headers}, response) => {
    const accessToken = headers.authorization?.replace('Bearer ', '');
    const result = server.handleRequest({method, path, query, body, accessToken});
    response.status(result.status).json(result.body);
  });
  let listener;
  beforeAll(() => once((listener = app.listen(0, '127.0.0.1')), 'listening'));
  afterAll(() => once(listener.close(), 'close'));
  return () => `http://127.0.0.1:${listener.address().port}`;
}

function createContractServer(getUrl: () => string, getLastCode: typeof fetchLastCode) {
  return {
    getLastCode,
    createClient: (accessToken?: string) => createTestClient(getUrl(), accessToken),
    createUser: (profile?: ProfilePatch) => createTestUser(profile, getUrl()),
  };
}

/** Defines the same tests for the real backend and the in-memory server. Both use the system clock. */
export function describeContract(
  defineTests: (server: ReturnType<typeof createContractServer>) => void,
) {
  describe('backend', () => {
    defineTests(createContractServer(() => process.env.TRAMLINE_API_URL, fetchLastCode));
  });
  describe('in-memory server', () => {
    const server = createInMemoryServer();
    const getLastCode = async (email: string) => getLastResetCode(server.state, email);
    defineTests(createContractServer(setUpInMemoryServer(server), getLastCode));
  });
}

import {ZodError} from 'zod';
import {convertZodError, createNotFoundError, HttpError} from '../../backend/src/http/errors';
import {createAccountRoutes, requireSession} from './accountRoutes';
import {createConfirmationRoutes} from './confirmationRoutes';
import {createGroupRoutes} from './groupRoutes';
import {createMatchRoutes} from './matchRoutes';
import {createReservationRoutes} from './reservationRoutes';
import {createSeasonRoutes} from './seasonRoutes';
import type {RouteRequest, RouteResponse, Routes, ServerState} from './types';

interface ServerRequest {
  path: string;
  method?: string;
  query?: unknown;
  body?: unknown;
  accessToken?: string;
}

export interface InMemoryServer {
  state: ServerState;
  handleRequest(request: ServerRequest): RouteResponse;
}

function routeRequest(state: ServerState, routes: Routes, request: ServerRequest): RouteResponse {
  const {path, method = 'GET', query = {}, body, accessToken} = request;
  const profileId = path.startsWith('/auth/')
    ? ''
    : requireSession(state, 'accessToken', accessToken).profileId;
  for (const [pattern, handleRoute] of Object.entries(routes)) {
    const ids = `${method} ${path}`.match(`^${pattern.replaceAll(':id', '([^/]+)')}$`)?.slice(1);
    if (ids) {
      return handleRoute({profileId, ids: ids as RouteRequest['ids'], query, body});
    }
  }
  throw createNotFoundError('route', `${method} ${path}`);
}

/** The API's account calls and main calls, over maps. dev/contract holds it to the real backend. */
export function createInMemoryServer(): InMemoryServer {
  const state: ServerState = {
    accounts: new Map(),
    groups: new Map(),
    matches: new Map(),
    deletedMatchIds: new Set(),
  };
  const routes: Routes = {
    ...createAccountRoutes(state),
    ...createGroupRoutes(state),
    ...createMatchRoutes(state),
    ...createConfirmationRoutes(state),
    ...createSeasonRoutes(state),
    ...createReservationRoutes(state),
  };
  return {
    state,
    handleRequest(request) {
      try {
        return routeRequest(state, routes, request);
      } catch (thrownValue) {
        const error = thrownValue instanceof ZodError ? convertZodError(thrownValue) : thrownValue;
        if (!(error instanceof HttpError)) {
          throw error;
        }
        return {
          status: error.status,
          body: {error: {code: error.code, message: error.message, ...error.details}},
        };
      }
    },
  };
}

import type {Request, RequestHandler} from 'express';
import type {Context} from '../context';
import {verifyAccessToken} from './sessionService';

const profileIdsByRequest = new WeakMap<object, string>();

export function getAccessToken(request: Pick<Request, 'get'>): string {
  return request.get('authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
}

export function createAuthentication(context: Context): RequestHandler {
  return async (request, _response, next) => {
    profileIdsByRequest.set(request, await verifyAccessToken(context, getAccessToken(request)));
    next();
  };
}

export function getProfileId(request: Pick<Request, 'path'>): string {
  const profileId = profileIdsByRequest.get(request);
  if (!profileId) {
    throw new Error(`route ${request.path} is mounted before the authentication middleware`);
  }
  return profileId;
}

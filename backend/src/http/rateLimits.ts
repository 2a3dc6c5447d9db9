import type {RequestHandler} from 'express';
import {rateLimit, type Options} from 'express-rate-limit';
import {HttpError} from './errors';

/** Limits requests per IP address, or per key when `keyGenerator` is given. */
export function createRateLimit(
  limitPerMinute: number,
  keyGenerator?: Options['keyGenerator'],
): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    keyGenerator,
    handler: (_request, _response, next) =>
      next(new HttpError(429, 'rate_limited', `request rate exceeds ${limitPerMinute} per minute`)),
  });
}

import type {ErrorResponse} from '@tramline/domain';
import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {ZodError} from 'zod';
import {isDatabaseUnavailable} from '../database/errors';
import {convertZodError, HttpError} from './errors';

function convertToHttpError(error: Error & {status?: number}): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof ZodError) {
    return convertZodError(error);
  }
  // Express and its body parser set `status` on the errors that a request causes.
  if (error.status === 413) {
    return new HttpError(413, 'payload_too_large', 'request body exceeds 100 kB');
  }
  if (error.status && error.status < 500) {
    return new HttpError(400, 'malformed_request', 'request path or JSON body cannot be decoded');
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'service_unavailable', 'database is unavailable');
  }
  return new HttpError(500, 'internal_error', 'unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: Error, _request, response, _next) => {
    const {status, code, message, details} = convertToHttpError(error);
    if (status >= 500) {
      // Only the stack is logged: the other properties of a pg error can hold row values.
      logger.error({stack: error.stack}, message);
    }
    response.status(status).json({error: {code, message, ...details}} satisfies ErrorResponse);
  };
}

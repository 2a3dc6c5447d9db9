import type {Request, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';

/** Logs no headers and no query string, which hold tokens and searched names. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({method: request.method, path: request.path}),
      res: (response: Response) => ({status: response.statusCode}),
    },
  });
}

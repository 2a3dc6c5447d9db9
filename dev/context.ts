import {pino} from 'pino';
import {DEFAULT_HTTP_CONFIG, type HttpConfig} from '../backend/src/config';
import {systemClock, type Context} from '../backend/src/context';
import {createDatabase} from '../backend/src/database/database';
import {disabledPushSender} from '../backend/src/notifications/pushSender';
import {createFakeMailer, type FakeMailer} from './stand-ins/fakeMailer';

/** A free loopback port, with rate limits that tests and benchmarks do not reach. */
export const LOOPBACK_HTTP_CONFIG: HttpConfig = {
  ...DEFAULT_HTTP_CONFIG,
  HOST: '127.0.0.1',
  PORT: 0,
  RATE_LIMIT_PER_MINUTE: 10_000_000,
  AUTH_RATE_LIMIT_PER_MINUTE: 10_000_000,
};

export function createDevContext(
  databaseUrl: string,
  mailer = createFakeMailer(),
): Context & {mailer: FakeMailer} {
  const logger = pino({level: 'error'});
  return {
    database: createDatabase(databaseUrl, logger),
    clock: systemClock,
    logger,
    mailer,
    pushSender: disabledPushSender,
  };
}

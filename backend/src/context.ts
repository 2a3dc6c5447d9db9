import type {Logger} from 'pino';
import type {Database} from './database/database';
import type {Mailer} from './mail/mailer';
import type {PushSender} from './notifications/pushSender';

export interface Clock {
  getNow(): Date;
}

/** The dependencies that every service receives. */
export interface Context {
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
}

export const systemClock: Clock = {getNow: () => new Date()};

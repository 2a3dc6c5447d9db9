import {pino} from 'pino';
import {parseConfig} from './config';
import {systemClock} from './context';
import {createDatabase} from './database/database';
import {applyMigrations} from './database/migrate';
import {createSmtpMailer} from './mail/smtpMailer';
import {disabledPushSender} from './notifications/pushSender';
import {startServer} from './server';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino();
  await applyMigrations(config.DATABASE_URL);

  const database = createDatabase(config.DATABASE_URL, logger);
  const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
  const server = await startServer(
    {database, clock: systemClock, logger, mailer, pushSender: disabledPushSender},
    config,
  );
  process.once('SIGTERM', server.stop);
  process.once('SIGINT', server.stop);
  logger.info(`listening on ${config.HOST}:${server.port}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`The API did not start: ${error.message || error.code}`);
  process.exit(1);
});

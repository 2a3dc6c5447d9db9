// The child process of a test run: it migrates a template database and serves the API on a copy.
// When its parent disconnects, it drops every database of the run.
import {applyMigrations} from '../../backend/src/database/migrate';
import {startServer} from '../../backend/src/server';
import {createDevContext, LOOPBACK_HTTP_CONFIG} from '../context';
import {
  buildDatabaseUrl,
  createDatabaseIfMissing,
  dropDatabase,
  runMaintenanceQuery,
} from '../database';
import {seedDatabase} from '../seed/seedDatabase';
import {startMailbox} from './mailbox';

const databasePrefix = `tramline_test_${crypto.randomUUID().slice(0, 8)}`;

let server;

async function dropDatabasesAndExit(exitCode: number) {
  await server?.stop();
  const {rows} = await runMaintenanceQuery(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [databasePrefix],
  );
  for (const {datname} of rows) {
    await dropDatabase(datname);
  }
  process.exit(exitCode);
}

async function main() {
  await createDatabaseIfMissing(`${databasePrefix}_template`);
  await applyMigrations(buildDatabaseUrl(`${databasePrefix}_template`));
  await createDatabaseIfMissing(`${databasePrefix}_shared`, `${databasePrefix}_template`);

  const context = createDevContext(buildDatabaseUrl(`${databasePrefix}_shared`));
  if (process.argv.includes('--seed')) {
    await seedDatabase(context);
  }
  server = await startServer(context, LOOPBACK_HTTP_CONFIG);
  const mailboxUrl = await startMailbox(context.mailer);
  process.send({apiUrl: `http://127.0.0.1:${server.port}`, mailboxUrl, databasePrefix});
}

process.once('disconnect', () => dropDatabasesAndExit(0));
process.once('SIGINT', () => dropDatabasesAndExit(1));
main().catch(error => {
  console.error(error);
  return dropDatabasesAndExit(1);
});

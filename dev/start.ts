import {spawn} from 'node:child_process';
import path from 'node:path';
import {DEFAULT_HTTP_CONFIG} from '../backend/src/config';
import {applyMigrations} from '../backend/src/database/migrate';
import {startServer} from '../backend/src/server';
import {createDevContext} from './context';
import {createDatabaseIfMissing, DEV_DATABASE_URL} from './database';
import {TEST_LOGIN} from './seed/logins';
import {seedDatabase} from './seed/seedDatabase';
import {createFakeMailer} from './stand-ins/fakeMailer';

const METRO_PORT = 8081;

async function prepareDatabase(): Promise<void> {
  const {host, pathname} = new URL(DEV_DATABASE_URL);
  await createDatabaseIfMissing(pathname.slice(1)).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL at ${host} (${error.message || error.code}): start it, or set DATABASE_URL to postgres://user:password@host:5432/tramline_dev.`,
    );
  });
  await applyMigrations(DEV_DATABASE_URL);
}

async function startApi(): Promise<string> {
  const context = createDevContext(DEV_DATABASE_URL, createFakeMailer(console.log));
  const profiles = await context.database.query('SELECT id FROM profiles LIMIT 1');
  if (profiles.length === 0) {
    console.log('Seeding the empty database…');
    await seedDatabase(context);
  }
  const {port} = await startServer(context, DEFAULT_HTTP_CONFIG);
  return `http://127.0.0.1:${port}`;
}

async function startPreview(apiUrl: string): Promise<string | undefined> {
  process.env.TRAMLINE_API_URL = apiUrl;
  const {createServer} = await import('vite');
  const server = await createServer({configFile: path.join(__dirname, 'preview/vite.config.mts')});
  await server.listen();
  return server.resolvedUrls?.local[0];
}

function startMetro(): string {
  const metro = spawn('react-native', ['start', '--no-interactive', '--port', `${METRO_PORT}`], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metro.kill());
  return `http://127.0.0.1:${METRO_PORT}`;
}

async function main(): Promise<void> {
  await prepareDatabase();
  const apiUrl = await startApi();
  const metroUrl = startMetro();
  const previewUrl = await startPreview(apiUrl);

  console.log(`
Tramline is running.
  Preview  ${previewUrl}
  API      ${apiUrl}
  Metro    ${metroUrl}
  Sign in  ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
Password reset codes are printed here instead of being e-mailed.
`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

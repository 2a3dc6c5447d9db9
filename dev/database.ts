import {userInfo} from 'node:os';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost:5432/tramline_dev`;

/** Returns the URL of another database on the development server. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runMaintenanceQuery(
  sql: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  name: string,
  templateName = 'template1',
): Promise<void> {
  const {rowCount} = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
    );
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}

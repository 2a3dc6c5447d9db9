import path from 'node:path';
import {runner} from 'node-pg-migrate';

export async function applyMigrations(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: path.join(__dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Instances that start together take turns.
    advisoryLockMode: 'wait',
    log: () => {},
  });
}

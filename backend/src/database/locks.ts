import type {Queryable} from './database';

/** Serializes the transactions that pass the same `key`, across all API instances. */
export async function acquireLock(transaction: Queryable, key: string): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}

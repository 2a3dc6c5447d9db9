import {hash} from 'node:crypto';
import pg from 'pg';
import type {Logger} from 'pino';

const READ_POOL_SIZE = 8;
const TRANSACTION_POOL_SIZE = 6;
const CONNECTION_TIMEOUT_MS = 10_000;

// By default pg converts `date` to local midnight, and returns `numeric` and `bigint` as strings.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** The database or one of its transactions. */
export interface Queryable {
  query<Row extends object>(sql: string, values?: unknown[]): Promise<Row[]>;
}

export interface Database extends Queryable {
  runTransaction<Result>(callback: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

function createQueryable(connection: pg.Pool | pg.PoolClient): Queryable {
  return {
    async query(text, values) {
      // A named statement is planned once for each connection, so `text` must hold no values.
      const result = await connection.query({name: hash('sha1', text), text, values});
      return result.rows;
    },
  };
}

function createPool(connectionString: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Compiling takes longer than any of the API's queries.
    options: '-c jit=off',
  });
  // An `error` event without a listener ends the process. Clients in use emit it themselves.
  const logError = (error: Error): void =>
    logger.warn(`database connection lost: ${error.message}`);
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase(connectionString: string, logger: Logger): Database {
  // Transactions can wait for locks. With a pool of their own, they never hold up reads.
  const readPool = createPool(connectionString, READ_POOL_SIZE, logger);
  const transactionPool = createPool(connectionString, TRANSACTION_POOL_SIZE, logger);

  return {
    ...createQueryable(readPool),

    async runTransaction(callback) {
      const client = await transactionPool.connect();
      try {
        await client.query('BEGIN');
        const result = await callback(createQueryable(client));
        await client.query('COMMIT');
        return result;
      } catch (error) {
        await client.query('ROLLBACK');
        throw error;
      } finally {
        client.release();
      }
    },

    async close() {
      await Promise.all([readPool.end(), transactionPool.end()]);
    },
  };
}

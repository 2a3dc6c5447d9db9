import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
// pg reports a refused, dropped or timed-out connection as a plain Error.
const CONNECTION_FAILURE =
  /ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|connect ENOENT|Connection terminated|connection error|timeout exceeded when trying to connect/;

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  }
  return CONNECTION_FAILURE.test(`${error.code} ${error.message}`);
}

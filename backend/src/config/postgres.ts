import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  // Our 64-bit integers are milliseconds and counts, which a number holds exactly.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 30_000,
    // A process that hangs while it holds the write lock must not stop the others for good.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Without listeners, a restart of the database would end the process. The pool replaces lost connections.
  pool.on('connect', (client) => client.on('error', ({ message }) => console.error(`PostgreSQL: ${message}`)));
  pool.on('error', () => undefined);
  return new PostgresDialect({ pool });
}

import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

const statementNames = new Map<string, string>();

/** PostgreSQL parses and plans a named statement once for each connection. */
function withNamedStatements(client: pg.PoolClient): PostgresPoolClient {
  function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (values.length === 0) return client.query(text);
    const name = statementNames.get(text) ?? `tth_${statementNames.size}`;
    statementNames.set(text, name);
    return client.query({ name, text, values });
  }
  // The type also has a form of `query` for cursors, which nothing here opens.
  return { query, release: client.release } as unknown as PostgresPoolClient;
}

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
  return new PostgresDialect({
    pool: { connect: async () => withNamedStatements(await pool.connect()), end: () => pool.end() },
  });
}

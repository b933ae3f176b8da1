import { createSecretKey, type KeyObject } from 'node:crypto';
import { Kysely } from 'kysely';
import { migrate } from '../migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';
import { createWriteQueue, type Write } from './writeQueue';

export type Storage = { sqlitePath: string } | { postgresUrl: string };

export interface BackendOptions {
  now?: () => number;
  bcryptRounds?: number;
}

/** What every service works with. Read through `db`; change things only through `write`. */
export interface Backend extends Required<BackendOptions> {
  db: Database;
  write: Write;
  /** Signs tokens. It is made on the first start and lives in the database, so all processes share it. */
  secret: KeyObject;
}

export async function openBackend(
  storage: Storage,
  { now = Date.now, bcryptRounds = 10 }: BackendOptions = {},
): Promise<Backend> {
  const dialect = 'postgresUrl' in storage ? postgresDialect(storage.postgresUrl) : sqliteDialect(storage.sqlitePath);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
    const { secret } = await db.selectFrom('server_state').select('secret').executeTakeFirstOrThrow();
    return { db, write: createWriteQueue(db, now), secret: createSecretKey(secret, 'base64url'), now, bcryptRounds };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function withBackend(storage: Storage, work: (backend: Backend) => Promise<void>): Promise<void> {
  const backend = await openBackend(storage);
  try {
    await work(backend);
  } finally {
    await backend.db.destroy();
  }
}

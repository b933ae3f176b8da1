import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { storageFor } from '../config/settings';

/** Copies one consistent state of the database, while a server goes on writing to it. */
export async function backUp(target: string, options: { data: string }): Promise<void> {
  const storage = storageFor(options.data, 'refuse');
  if ('postgresUrl' in storage) throw new Error('DATABASE_URL is set. Back up PostgreSQL with pg_dump.');
  if (existsSync(target)) throw new Error(`${target} exists already. Name a new file.`);
  // An interrupted copy must never pass for a backup.
  const partial = `${target}.${process.pid}.partial`;
  const source = new Sqlite(storage.sqlitePath, { fileMustExist: true });
  try {
    source.prepare('vacuum into ?').run(partial);
    await rename(partial, target);
  } finally {
    source.close();
    await rm(partial, { force: true });
  }
  console.log(`Backed up to ${target}.`);
}

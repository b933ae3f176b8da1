import { Migrator } from 'kysely';
import type { Database } from '../config/tables';
import * as initial from './001_initial';

const MIGRATIONS = { '001_initial': initial };

/** Kysely's words for a migration that the database has run and this program does not know. */
const UNKNOWN_MIGRATION = /previously executed migration .* is missing/;

export async function migrate(db: Database): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error instanceof Error && UNKNOWN_MIGRATION.test(error.message)) {
    throw new Error('The database was written by a newer version of this program. Install that version to use it.');
  }
  if (error) throw error;
}

import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, type Dialect, type SqliteDatabase } from 'kysely';

/** SQLite can roll back a schema change, so an interrupted migration need leave nothing behind. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Values are always bound, so the statements are as few as the queries in the source. */
function withStatementCache(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    prepare(text) {
      const statement = statements.get(text) ?? file.prepare(text);
      statements.set(text, statement);
      return statement;
    },
    close: () => void file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
  };
}

export function sqliteDialect(path: string): Dialect {
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  // In WAL mode only FULL flushes each commit, and macOS needs fullfsync to reach the disk.
  file.pragma('synchronous = FULL');
  file.pragma('fullfsync = ON');
  file.pragma('foreign_keys = ON');
  // Holds the undo data of savepoints, which would otherwise go to a temporary file.
  file.pragma('temp_store = MEMORY');
  const dialect = new SqliteDialect({ database: withStatementCache(file) });
  dialect.createAdapter = () => new AtomicMigrationAdapter();
  return dialect;
}

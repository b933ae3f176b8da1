import { randomBytes } from 'node:crypto';
import { PostgresAdapter, sql, type ColumnDefinitionBuilder as Column } from 'kysely';
import type { Database } from '../config/tables';

const required = (column: Column): Column => column.notNull();
const key = (column: Column): Column => column.notNull().primaryKey();
const workspace = (column: Column): Column => column.notNull().references('workspaces.id');
const account = (column: Column): Column => column.references('accounts.id');
const requiredAccount = (column: Column): Column => required(account(column));

async function createAccounts({ schema }: Database): Promise<void> {
  await schema
    .createTable('workspaces')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('is_demo', 'integer', required)
    .execute();
  await schema
    .createTable('accounts')
    .addColumn('id', 'text', key)
    .addColumn('workspace_id', 'text', workspace)
    .addColumn('email', 'text', required)
    .addColumn('password_hash', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('profile_edits', 'text', required)
    .addUniqueConstraint('accounts_email', ['workspace_id', 'email'])
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('user_id', 'text', requiredAccount)
    .addColumn('generation', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();
  await schema
    .createTable('failed_attempts')
    .addColumn('account', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  for (const column of ['account', 'address', 'at']) {
    await schema.createIndex(`failed_attempts_by_${column}`).on('failed_attempts').column(column).execute();
  }
}

async function createRecords({ schema }: Database): Promise<void> {
  await schema
    .createTable('records')
    .addColumn('resource', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('workspace_id', 'text', workspace)
    .addColumn('owner_id', 'text', account)
    .addColumn('recipient_id', 'text', account)
    .addColumn('day', 'text')
    .addColumn('unfinished', 'integer', required)
    .addColumn('stored_at', 'bigint', required)
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('records_key', ['resource', 'id'])
    .execute();
  const index = (name: string, ...columns: string[]) =>
    schema
      .createIndex(`records_${name}`)
      .on('records')
      .columns(['workspace_id', 'resource', ...columns]);
  await index('by_owner', 'owner_id', 'stored_at').execute();
  await index('by_recipient', 'recipient_id', 'stored_at').where('recipient_id', 'is not', null).execute();
  await index('by_day', 'day', 'owner_id').where('day', 'is not', null).execute();
  await index('unfinished', 'unfinished', 'owner_id').where('unfinished', '=', sql.lit(1)).execute();
  await schema
    .createTable('cursors')
    .addColumn('reader', 'text', required)
    .addColumn('resource', 'text', required)
    .addColumn('cursor', 'text', required)
    .addPrimaryKeyConstraint('cursors_key', ['reader', 'resource'])
    .execute();
  await schema
    .createTable('seen_changes')
    .addColumn('user_id', 'text', requiredAccount)
    .addColumn('resource', 'text', required)
    .addColumn('record_id', 'text', required)
    .addColumn('change_id', 'text', required)
    .addColumn('conflict', 'text')
    .addPrimaryKeyConstraint('seen_changes_key', ['user_id', 'resource', 'record_id', 'change_id'])
    .execute();
}

export async function up(db: Database): Promise<void> {
  await createAccounts(db);
  await createRecords(db);
  const bytes = db.getExecutor().adapter instanceof PostgresAdapter ? 'bytea' : 'blob';
  await db.schema
    .createTable('receipt_images')
    .addColumn('resource', 'text', required)
    .addColumn('receipt_id', 'text', key)
    .addColumn('thumb', bytes, required)
    .addColumn('full', bytes, required)
    .addForeignKeyConstraint('receipt_images_receipt', ['resource', 'receipt_id'], 'records', ['resource', 'id'])
    .execute();
  await db.schema
    .createTable('server_state')
    .addColumn('last_stamp', 'bigint', required)
    .addColumn('secret', 'text', required)
    .execute();
  await db
    .insertInto('server_state')
    .values({ last_stamp: 0, secret: randomBytes(32).toString('base64url') })
    .execute();
}

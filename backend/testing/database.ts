import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Storage } from '../src/config/backend';

const adminUrl = process.env.TEST_DATABASE_URL;

export const onPostgres = !!adminUrl;

async function administer(statement: string) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: a new one on the PostgreSQL of `TEST_DATABASE_URL`, or else SQLite at `sqlitePath`. */
export async function freshStorage(sqlitePath = ':memory:'): Promise<{ storage: Storage; drop(): Promise<void> }> {
  if (!adminUrl) return { storage: { sqlitePath }, drop: async () => {} };
  const name = `tth_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { storage: { postgresUrl: url.href }, drop: () => administer(`drop database ${name} with (force)`) };
}

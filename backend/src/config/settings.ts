import { existsSync, mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { AppOptions } from '../createApp';
import type { Storage } from './backend';

const sqlitePathIn = (dataDir: string): string => join(resolve(dataDir), 'tth.sqlite');

/** PostgreSQL where `DATABASE_URL` is set, else SQLite in `dataDir`. */
export function storageFor(dataDir: string, ifMissing: 'create' | 'refuse'): Storage {
  const postgresUrl = process.env.DATABASE_URL;
  if (postgresUrl) {
    if (!/^postgres(ql)?:\/\//.test(postgresUrl)) throw new Error('DATABASE_URL must begin with postgres://.');
    return { postgresUrl };
  }
  const sqlitePath = sqlitePathIn(dataDir);
  if (ifMissing === 'refuse' && !existsSync(sqlitePath)) {
    throw new Error(`There is no database at ${sqlitePath}. Name its folder with --data.`);
  }
  // The database holds the signing secret, so other users of the machine must not read it.
  process.umask(0o077);
  mkdirSync(dataDir, { recursive: true });
  return { sqlitePath };
}

export function networkSettings(): Pick<AppOptions, 'trustProxy' | 'corsOrigins'> {
  const proxies = process.env.TTH_TRUST_PROXY;
  const origins = process.env.TTH_CORS_ORIGINS ?? '';
  return {
    trustProxy: proxies && /^\d+$/.test(proxies) ? Number(proxies) : proxies || undefined,
    corsOrigins: origins.split(/[\s,]+/).filter(Boolean),
  };
}

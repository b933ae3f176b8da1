import { sql } from 'kysely';
import { FIRST_CURSOR, RESOURCE_NAMES, RuleError, toInstant, type Changes } from '../../../../domain';
import type { Backend } from '../../config/backend';
import { prepared } from '../../config/prepared';
import { WORKSPACE_READER_PREFIX } from '../scope';

const NOTHING_STORED = Object.fromEntries(RESOURCE_NAMES.map((name) => [name, FIRST_CURSOR])) as Changes['cursors'];

const cursorsOf = prepared((db, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.user_id')
    .innerJoin('cursors', (join) =>
      join.on(sql<boolean>`reader in (accounts.id, ${sql.lit(WORKSPACE_READER_PREFIX)} || accounts.workspace_id)`),
    )
    .select(['resource', 'cursor'])
    .where('sessions.id', '=', sessionId),
);

/** Every phone asks this all day, so one query both reads the cursors and checks that the sign-in still holds. */
export async function readChanges({ db, now }: Backend, sessionId: string): Promise<Changes> {
  const rows = await cursorsOf(db, { sessionId });
  // A user always has a cursor for their own record, so no row means no session.
  if (rows.length === 0) throw new RuleError('unauthorized');
  const cursors = { ...NOTHING_STORED };
  for (const { resource, cursor } of rows) cursors[resource] = cursor;
  return { cursors, serverTime: toInstant(now()) };
}

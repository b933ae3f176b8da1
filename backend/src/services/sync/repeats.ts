import { createHash } from 'node:crypto';
import type { ResourceName, WriteConflict, WriteMeta, WriteReply } from '../../../../domain';
import { prepared } from '../../config/prepared';
import type { Tables } from '../../config/tables';
import type { Tx } from '../../config/writeQueue';

export interface WriteIdentity {
  userId: string;
  resource: ResourceName;
  recordId: string;
  meta: WriteMeta;
  content: object;
}

export interface Outcome<T> {
  record: T;
  conflict?: WriteConflict<T>;
}

/** Without a `changeId`, the same content under the same stamp is the same write. */
function changeIdOf({ meta, content }: WriteIdentity): string | undefined {
  if (meta.changeId !== undefined || meta.updatedAt === undefined) return meta.changeId;
  return `#${createHash('sha256')
    .update(JSON.stringify([meta, content]))
    .digest('base64url')}`;
}

type SeenChange = Tables['seen_changes'];

const recall = prepared((db, { user_id, resource, record_id, change_id }: Omit<SeenChange, 'conflict'>) =>
  db
    .selectFrom('seen_changes')
    .select('conflict')
    .where((row) => row.and({ user_id, resource, record_id, change_id })),
);

const remember = prepared((db, { user_id, resource, record_id, change_id, conflict }: SeenChange) =>
  db.insertInto('seen_changes').values({ user_id, resource, record_id, change_id, conflict }),
);

/** Applies a write, unless it was applied before: then the reply is the stored record with the first conflict. */
export async function applyOnce<T extends object>(
  { db }: Tx,
  write: WriteIdentity,
  stored: T | undefined,
  apply: () => Promise<Outcome<T>>,
): Promise<WriteReply<T>> {
  const changeId = changeIdOf(write);
  const asksForConflict = write.meta.baseVersion !== undefined;
  const reply = ({ record, conflict }: Outcome<T>): WriteReply<T> =>
    conflict && asksForConflict ? { ...record, conflict } : record;
  if (changeId === undefined) return reply(await apply());

  const key = { user_id: write.userId, resource: write.resource, record_id: write.recordId, change_id: changeId };
  const [seen] = stored ? await recall(db, key) : [];
  if (stored && seen) return reply({ record: stored, conflict: seen.conflict ? JSON.parse(seen.conflict) : undefined });

  const outcome = await apply();
  const conflict = outcome.conflict && asksForConflict ? JSON.stringify(outcome.conflict) : null;
  await remember(db, { ...key, conflict });
  return reply(outcome);
}

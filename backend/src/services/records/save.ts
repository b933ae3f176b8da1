import { nanoid } from 'nanoid';
import {
  shelfOf,
  stampAfter,
  toInstant,
  type Draft,
  type Records,
  type ResourceName,
  type Stamps,
} from '../../../../domain';
import type { Database, RecordRow } from '../../config/tables';
import type { Tx } from '../../config/writeQueue';
import { WORKSPACE_READER_PREFIX, type Scope } from '../scope';
import { rowOf } from './rows';

export type EditStamps = Pick<Stamps, 'updatedAt' | 'version'>;

/** Stores rows, which must be in the order of their stamps, and moves their readers' cursors. */
export async function storeRows(db: Database, rows: RecordRow[]): Promise<void> {
  await db
    .insertInto('records')
    .values(rows)
    .onConflict((clash) =>
      clash.columns(['resource', 'id']).doUpdateSet(({ ref }) => ({
        day: ref('excluded.day'),
        unfinished: ref('excluded.unfinished'),
        stored_at: ref('excluded.stored_at'),
        body: ref('excluded.body'),
      })),
    )
    .execute();
  const cursors = rows.flatMap(({ workspace_id, owner_id, recipient_id, resource, stored_at }) =>
    [owner_id ?? WORKSPACE_READER_PREFIX + workspace_id, ...(recipient_id ? [recipient_id] : [])].map(
      (reader) => [`${reader} ${resource}`, { reader, resource, stored_at }] as const,
    ),
  );
  await db
    .insertInto('cursors')
    .values([...new Map(cursors).values()])
    .onConflict((clash) =>
      clash.columns(['reader', 'resource']).doUpdateSet(({ ref }) => ({ stored_at: ref('excluded.stored_at') })),
    )
    .execute();
}

function formerShelvesOf<R extends ResourceName>(
  resource: R,
  draft: Draft<Records[R]>,
  previous: Records[R] | undefined,
): string[] | undefined {
  if (!previous) return undefined;
  const shelves = new Set(previous.formerShelves).add(shelfOf(resource, previous));
  shelves.delete(shelfOf(resource, draft));
  return shelves.size > 0 ? [...shelves] : undefined;
}

/** Stores `draft` in place of `previous`. Without `stamps` it is the office's or the server's own edit, made now. */
export async function saveRecord<R extends ResourceName>(
  tx: Tx,
  { workspaceId }: Scope,
  resource: R,
  draft: Draft<Records[R]>,
  previous?: Records[R],
  { updatedAt, version }: EditStamps = { updatedAt: stampAfter(previous?.updatedAt, tx.now), version: nanoid() },
): Promise<Records[R]> {
  const stamps: Stamps = {
    updatedAt,
    version,
    storedAt: toInstant(tx.nextStamp()),
    formerShelves: formerShelvesOf(resource, draft, previous),
  };
  const record = { ...draft, ...stamps } as Records[R];
  await storeRows(tx.db, [rowOf(workspaceId, resource, record)]);
  return record;
}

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
import { prepared } from '../../config/prepared';
import type { Database, RecordRow, Tables } from '../../config/tables';
import type { Tx } from '../../config/writeQueue';
import { WORKSPACE_READER_PREFIX, type Scope } from '../scope';
import { rowOf } from './rows';

export type EditStamps = Pick<Stamps, 'updatedAt' | 'version'>;

const upsertRecord = prepared((db, row: RecordRow) => {
  const { resource, id, workspace_id, owner_id, recipient_id, day, unfinished, stored_at, body } = row;
  return db
    .insertInto('records')
    .values({ resource, id, workspace_id, owner_id, recipient_id, day, unfinished, stored_at, body })
    .onConflict((clash) =>
      clash.columns(['resource', 'id']).doUpdateSet(({ ref }) => ({
        day: ref('excluded.day'),
        unfinished: ref('excluded.unfinished'),
        stored_at: ref('excluded.stored_at'),
        body: ref('excluded.body'),
      })),
    );
});

const moveCursor = prepared((db, { reader, resource, cursor }: Tables['cursors']) =>
  db
    .insertInto('cursors')
    .values({ reader, resource, cursor })
    .onConflict((clash) => clash.columns(['reader', 'resource']).doUpdateSet({ cursor })),
);

/** Stores the newest row, and moves its readers' cursors to it. */
export async function storeRow(db: Database, row: RecordRow): Promise<void> {
  await upsertRecord(db, row);
  for (const reader of [row.owner_id ?? WORKSPACE_READER_PREFIX + row.workspace_id, row.recipient_id]) {
    if (reader) await moveCursor(db, { reader, resource: row.resource, cursor: toInstant(row.stored_at) });
  }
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
  await storeRow(tx.db, rowOf(workspaceId, resource, record));
  return record;
}

import { z } from 'zod';
import {
  FIRST_CURSOR,
  instantSchema,
  LIMITS,
  RESOURCES,
  toInstant,
  type Instant,
  type ResourceName,
} from '../../../../domain';
import { prepared } from '../../config/prepared';
import type { Database } from '../../config/tables';
import { listOf, selectList, type BodyQuery, type ListValues, type Owners } from '../records/find';
import type { Scope } from '../scope';

const blankAsAbsent = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => (value === '' ? undefined : value), schema);

export const pageQuerySchema = z.object({
  updatedSince: blankAsAbsent(instantSchema.default(FIRST_CURSOR)),
  limit: blankAsAbsent(z.coerce.number().int().min(1).max(LIMITS.pageRecords).default(LIMITS.pageRecords)),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** A page whose records are still the JSON text that was stored. */
export interface TextPage {
  bodies: string[];
  cursor: Instant;
  hasMore: boolean;
}

// Rows are read in steps and a page ends early once it is this long, so records full of text cannot fill the memory.
const ROWS_PER_STEP = 500;
const PAGE_CHARACTERS = 4_000_000;

const rowsAfter = prepared(
  (db, values: ListValues & { stamp: number; count: number }, owners: Owners | 'correspondent') => {
    const next = (query: BodyQuery) =>
      query.select('stored_at').where('stored_at', '>', values.stamp).orderBy('stored_at').limit(values.count);
    if (owners !== 'correspondent') return next(selectList(db, values, owners));
    // One statement sees one state of the database. With two, a cursor could pass a message that arrived between them.
    const sent = next(selectList(db, values, 'user'));
    const received = next(selectList(db, values, 'everybody').where('recipient_id', '=', values.userId));
    return db
      .selectFrom(sent.as('sent'))
      .selectAll()
      .unionAll(db.selectFrom(received.as('received')).selectAll())
      .orderBy('stored_at')
      .limit(values.count);
  },
);

export async function readPage(
  db: Database,
  scope: Scope,
  resource: ResourceName,
  { updatedSince, limit }: PageQuery,
): Promise<TextPage> {
  const [list, owners] = listOf(scope, resource);
  const readsBothWays = owners === 'user' && RESOURCES[resource].audience === 'correspondents';
  const bodies: string[] = [];
  let stamp = Date.parse(updatedSince);
  let characters = 0;
  const page = (hasMore: boolean): TextPage => ({ bodies, cursor: toInstant(stamp), hasMore });
  for (;;) {
    const count = Math.min(ROWS_PER_STEP, limit - bodies.length) + 1;
    const rows = await rowsAfter(db, { ...list, stamp, count }, readsBothWays ? 'correspondent' : owners);
    for (const { body, stored_at } of rows) {
      if (bodies.length === limit || characters > PAGE_CHARACTERS) return page(true);
      bodies.push(body);
      characters += body.length;
      stamp = stored_at;
    }
    if (rows.length < count) return page(false);
  }
}

export const pageJson = ({ bodies, cursor, hasMore }: TextPage): string =>
  `{"items":[${bodies.join(',')}],"cursor":"${cursor}","hasMore":${hasMore}}`;

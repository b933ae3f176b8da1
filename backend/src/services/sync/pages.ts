import { z } from 'zod';
import { FIRST_CURSOR, instantSchema, LIMITS, RESOURCES, toInstant, type ResourceName } from '../../../../domain';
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

// Rows are read in steps and a page ends early once it is this long, so records full of text cannot fill the memory.
const ROWS_PER_STEP = 200;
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

/**
 * A `Page` as JSON, in pieces. The records stay the text that was stored, and each step becomes bytes at once: as one
 * string, a page is copied several times and costs more than reading it.
 */
export async function readPage(
  db: Database,
  scope: Scope,
  resource: ResourceName,
  { updatedSince, limit }: PageQuery,
): Promise<Buffer[]> {
  const [list, owners] = listOf(scope, resource);
  const readsBothWays = owners === 'user' && RESOURCES[resource].audience === 'correspondents';
  const pieces: Buffer[] = [];
  let stamp = Date.parse(updatedSince);
  let [records, characters] = [0, 0];
  for (;;) {
    const count = Math.min(ROWS_PER_STEP, limit - records) + 1;
    const rows = await rowsAfter(db, { ...list, stamp, count }, readsBothWays ? 'correspondent' : owners);
    let text = pieces.length === 0 ? '{"items":[' : '';
    let hasMore = false;
    for (const { body, stored_at } of rows) {
      hasMore = records === limit || characters > PAGE_CHARACTERS;
      if (hasMore) break;
      text += records === 0 ? body : `,${body}`;
      records += 1;
      characters += body.length;
      stamp = stored_at;
    }
    const isLast = hasMore || rows.length < count;
    pieces.push(Buffer.from(isLast ? `${text}],"cursor":"${toInstant(stamp)}","hasMore":${hasMore}}` : text));
    if (isLast) return pieces;
  }
}

import type { Records } from '../../../../domain';
import type { Database } from '../../config/tables';
import type { Scope } from '../scope';
import { findAll, getRecord } from './find';

type Named = 'me' | 'users' | 'projects' | 'tasks';

const collator = new Intl.Collator('en', { numeric: true });

export const byName = (a: { name: string }, b: { name: string }): number => collator.compare(a.name, b.name);

/** As `findAll`, sorted by name. */
export const findByName = async <R extends Named>(db: Database, scope: Scope, resource: R): Promise<Records[R][]> =>
  (await findAll(db, scope, resource)).sort(byName);

export const findById = async <R extends Named>(
  db: Database,
  scope: Scope,
  resource: R,
): Promise<Map<string, Records[R]>> =>
  new Map((await findAll(db, scope, resource)).map((record) => [record.id, record]));

/** The names of the owners of a page of records, by user id, without reading the whole staff. */
export async function ownerNames(
  db: Database,
  scope: Scope,
  records: { userId: string }[],
): Promise<Map<string, string>> {
  const ids = [...new Set(records.map(({ userId }) => userId))];
  const owners = await Promise.all(ids.map((id) => getRecord(db, scope, 'users', id)));
  return new Map(owners.map(({ id, name }) => [id, name]));
}

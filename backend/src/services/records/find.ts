import { sql, type SelectQueryBuilder } from 'kysely';
import { RuleError, type IsoDate, type Records, type ResourceName } from '../../../../domain';
import type { Database, Tables } from '../../config/tables';
import { isShared, isWithin, type Scope } from '../scope';

export type BodyQuery = SelectQueryBuilder<Tables, 'records', { body: string }>;

export const inWorkspace = (db: Database, { workspaceId }: Scope, resource: ResourceName): BodyQuery =>
  db.selectFrom('records').select('body').where('workspace_id', '=', workspaceId).where('resource', '=', resource);

/** Every list starts here, so none can reach past its scope. Messages are listed under their sender. */
export function inScope(db: Database, scope: Scope, resource: ResourceName): BodyQuery {
  const query = inWorkspace(db, scope, resource);
  if (isShared(resource)) return query.where('owner_id', 'is', null);
  return scope.userId === undefined ? query : query.where('owner_id', '=', scope.userId);
}

const recordsOf = async <R extends ResourceName>(query: BodyQuery): Promise<Records[R][]> =>
  (await query.execute()).map(({ body }) => JSON.parse(body));

/** The record, `'foreign'` where the id is taken outside the scope, or undefined where it is free. */
export async function lookUp<R extends ResourceName>(
  db: Database,
  scope: Scope,
  resource: R,
  id: string,
): Promise<Records[R] | 'foreign' | undefined> {
  const row = await db
    .selectFrom('records')
    .select(['workspace_id', 'owner_id', 'recipient_id', 'body'])
    .where('resource', '=', resource as ResourceName)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  return isWithin(scope, row) ? JSON.parse(row.body) : 'foreign';
}

/** Throws `fault`, by default a 404, where the scope holds no such record. A deleted one is returned. */
export async function getRecord<R extends ResourceName>(
  db: Database,
  scope: Scope,
  resource: R,
  id: string,
  fault = (): RuleError => new RuleError('not_found'),
): Promise<Records[R]> {
  const record = await lookUp(db, scope, resource, id);
  if (record === undefined || record === 'foreign') throw fault();
  return record;
}

/** Deleted records included. For resources that stay small. */
export const findAll = <R extends ResourceName>(db: Database, scope: Scope, resource: R): Promise<Records[R][]> =>
  recordsOf<R>(inScope(db, scope, resource));

/** Running timers, open presences, pending requests, or receipts that wait on the web. */
export const findUnfinished = <R extends ResourceName>(
  db: Database,
  scope: Scope,
  resource: R,
): Promise<Records[R][]> =>
  // A partial index serves only a literal.
  recordsOf<R>(inScope(db, scope, resource).where('unfinished', '=', sql.lit(1)));

/** Undeleted records dated `first` through `last`, oldest first. An absence is dated by its last day. */
export function findByDay<R extends ResourceName>(
  db: Database,
  scope: Scope,
  resource: R,
  first: IsoDate,
  last = first,
): Promise<Records[R][]> {
  const query = inScope(db, scope, resource);
  return recordsOf<R>(
    first === last
      ? query.where('day', '=', first)
      : query.where('day', '>=', first).where('day', '<=', last).orderBy('day'),
  );
}

import { sql, type SelectQueryBuilder } from 'kysely';
import { RuleError, type IsoDate, type Records, type ResourceName } from '../../../../domain';
import { prepared } from '../../config/prepared';
import type { Database, Tables } from '../../config/tables';
import { isShared, isWithin, type Scope } from '../scope';

export type BodyQuery = SelectQueryBuilder<Tables, 'records', { body: string }>;

/** Whose records a list holds: those that the workspace shares, one user's, or every user's. */
export type Owners = 'nobody' | 'user' | 'everybody';

export interface ListValues extends Required<Scope> {
  resource: ResourceName;
}

export function listOf({ workspaceId, userId }: Scope, resource: ResourceName): [ListValues, Owners] {
  const owners = userId === undefined ? 'everybody' : 'user';
  return [{ workspaceId, userId: userId ?? '', resource }, isShared(resource) ? 'nobody' : owners];
}

/** Every list starts here, so none can reach past its scope. Messages are listed under their sender. */
export function selectList(db: Database, { workspaceId, userId, resource }: ListValues, owners: Owners): BodyQuery {
  const query = db
    .selectFrom('records')
    .select('body')
    .where('workspace_id', '=', workspaceId)
    .where('resource', '=', resource);
  if (owners === 'everybody') return query;
  return owners === 'user' ? query.where('owner_id', '=', userId) : query.where('owner_id', 'is', null);
}

function finder<Values extends object>(narrow: (list: BodyQuery, values: Values) => BodyQuery) {
  const rowsOf = prepared((db, values: ListValues & Values, owners: Owners) =>
    narrow(selectList(db, values, owners), values),
  );
  return async <R extends ResourceName>(
    db: Database,
    scope: Scope,
    resource: R,
    values: Values,
  ): Promise<Records[R][]> => {
    const [list, owners] = listOf(scope, resource);
    return (await rowsOf(db, { ...list, ...values }, owners)).map(({ body }) => JSON.parse(body));
  };
}

const everything = finder((list) => list);
// A partial index serves only a literal.
const unfinished = finder((list) => list.where('unfinished', '=', sql.lit(1)));
const onDay = finder<{ day: IsoDate }>((list, { day }) => list.where('day', '=', day));
const inPeriod = finder<{ first: IsoDate; last: IsoDate }>((list, { first, last }) =>
  list.where('day', '>=', first).where('day', '<=', last).orderBy('day'),
);

/** Deleted records included. For resources that stay small. */
export const findAll = <R extends ResourceName>(db: Database, scope: Scope, resource: R): Promise<Records[R][]> =>
  everything(db, scope, resource, {});

/** Running timers, open presences, pending requests, or receipts that wait on the web. */
export const findUnfinished = <R extends ResourceName>(
  db: Database,
  scope: Scope,
  resource: R,
): Promise<Records[R][]> => unfinished(db, scope, resource, {});

/** Undeleted records dated `first` through `last`, oldest first. An absence is dated by its last day. */
export const findByDay = <R extends ResourceName>(
  db: Database,
  scope: Scope,
  resource: R,
  first: IsoDate,
  last = first,
): Promise<Records[R][]> =>
  first === last ? onDay(db, scope, resource, { day: first }) : inPeriod(db, scope, resource, { first, last });

const rowsById = prepared((db, { resource, id }: { resource: ResourceName; id: string }) =>
  db
    .selectFrom('records')
    .select(['workspace_id', 'owner_id', 'recipient_id', 'body'])
    .where('resource', '=', resource)
    .where('id', '=', id),
);

/** The record, `'foreign'` where the id is taken outside the scope, or undefined where it is free. */
export async function lookUp<R extends ResourceName>(
  db: Database,
  scope: Scope,
  resource: R,
  id: string,
): Promise<Records[R] | 'foreign' | undefined> {
  const [row] = await rowsById(db, { resource, id });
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

import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './tables';

/** Stands in for a value while a query is compiled. */
class Slot {
  constructor(readonly name: string) {}
}

/**
 * For the queries of every sync, which cost Kysely more to build than the database to run. `build` is called once for
 * each `variant`, with stand-ins for the values: it may pass them on, but must not look at them.
 */
export function prepared<Values extends object, Row, Variant extends string | void = void>(
  build: (db: Database, values: Values, variant: Variant) => Compilable<Row>,
): (db: Database, values: Values, variant: Variant) => Promise<Row[]> {
  const slots = new Proxy({}, { get: (_, name: string) => new Slot(name) }) as Values;
  const byDialect = new WeakMap<object, Map<Variant, CompiledQuery<Row>>>();
  return async (db, values, variant) => {
    const { adapter } = db.getExecutor();
    const variants = byDialect.get(adapter) ?? new Map<Variant, CompiledQuery<Row>>();
    const query = variants.get(variant) ?? build(db, slots, variant).compile();
    byDialect.set(adapter, variants.set(variant, query));
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

import type { Draft } from '../records';
import type { Records, ResourceName, Write } from '../sync/resources';

/** The records of one resource among an action's writes. */
export const recordsIn = <R extends ResourceName>(resource: R, writes: readonly Write[]): Draft<Records[R]>[] =>
  writes.filter((write) => write.resource === resource).map(({ record }) => record as Draft<Records[R]>);

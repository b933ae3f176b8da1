import {
  dateAt,
  parseOrRefuse,
  RESOURCES,
  shelfOf,
  stampAfter,
  withoutStamps,
  type IsoDate,
  type Moment,
  type Records,
  type ResourceName,
  type Stamps,
  type User,
  type Write,
} from '../../domain';
import type { Change } from '../store/outbox';
import type { ResourceView, Shelves } from '../store/resourceView';
import { Refusal } from './http';
import type { Session } from './session';

/** The state that an action starts from. No other action or sync changes it meanwhile. */
export interface ActionContext {
  user: User;
  /** When the user acted. */
  moment: Moment;
  today: IsoDate;
  newId: () => string;
  /** Loads and reads shelves, the whole resource by default. */
  read: <R extends ResourceName>(resource: R, shelves?: Shelves) => Promise<Records[R][]>;
  /** For `pinned`, `find` and `syncOf`. */
  view: <R extends ResourceName>(resource: R) => ResourceView<R>;
}

/** State in, records out. Throw a `RuleError` to refuse. */
export type Action = (context: ActionContext) => Write[] | Promise<Write[]>;

export interface Performed {
  writes: Write[];
  /** Puts every written record back as it was. Perform it like any action. */
  undo: Action;
}

function toChange({ resource, record }: Write, current: Change['record'] | undefined, context: ActionContext): Change {
  const { schema } = RESOURCES[resource];
  if (schema) parseOrRefuse(schema, record);
  // A record edited from an older copy says so, and the server then reports what it overwrote.
  const editedVersion = (record as Partial<Stamps>).version;
  const stamps = {
    updatedAt: stampAfter(current?.updatedAt, context.moment.now),
    version: context.newId(),
    storedAt: '',
  };
  return {
    resource,
    record: { ...withoutStamps(record), ...stamps } as Change['record'],
    baseVersion: current ? (editedVersion ?? current.version) : null,
    baseShelf: current ? shelfOf(resource, current) : null,
  };
}

/** Stores all of an action's records in one write, or none of them, and starts a sync. */
export async function perform(session: Session, action: Action): Promise<Performed> {
  const { store, device } = session;
  const moment = device.moment();
  const performed = await store.update(async (touch) => {
    const context: ActionContext = {
      user: session.user(),
      moment,
      today: dateAt(moment),
      newId: device.newId,
      view: (resource) => store.view(resource),
      async read(resource, shelves = 'every') {
        await store.load(resource, shelves);
        return store.view(resource).read(shelves);
      },
    };
    const writes = await action(context);
    const changes: Change[] = [];
    const restored: Write[] = [];
    for (const write of writes) {
      const { resource, record } = write;
      await store.load(resource, [shelfOf(resource, record)]);
      const earlier = changes.filter((change) => change.resource === resource && change.record.id === record.id).pop();
      const current = earlier?.record ?? store.view(resource).find(record.id);
      const lock = current && store.outbox.lockOn(current);
      if (lock) throw new Refusal(409, lock);
      changes.push(toChange(write, current, context));
      restored.unshift({ resource, record: withoutStamps(current ?? { ...record, deleted: true }) } as Write);
      touch(resource);
    }
    if (changes.length > 0) await store.outbox.add(changes, device.newId());
    return { writes, undo: () => restored };
  });
  if (performed.writes.length > 0) void session.sync.run();
  return performed;
}

import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { RESOURCE_NAMES, RuleError, type ResourceName } from '../../domain';
import type { StorageGuard } from '../platform/keyValue';
import { ConfirmedRecords } from './confirmedRecords';
import type { JsonStorage } from './jsonStorage';
import { Outbox, recordKey, type Change, type Conflict } from './outbox';
import { ResourceView, type Shelves } from './resourceView';

type AllConfirmed = { [R in ResourceName]: ConfirmedRecords<R> };

export interface StoreState {
  views: { [R in ResourceName]: ResourceView<R> };
  /** Each unsynced record's latest change. */
  unsynced: readonly Change[];
  conflicts: readonly Conflict[];
  /** The share of resources whose first pull is complete. Totals are right only at 1. */
  firstPull: number;
}

export interface StoreOptions {
  userId: string;
  /** Holds the queue. */
  storage: JsonStorage;
  /** Holds confirmed records. */
  cache: JsonStorage;
  guard: StorageGuard;
  /** Something unreadable has to be pulled again. */
  onLoss: () => void;
}

/** One user's records and queue on this device. Writes happen one at a time, through `update`. */
export class LocalStore {
  readonly state: StoreApi<StoreState>;
  outbox: Outbox;
  private all: AllConfirmed;
  private closed = false;
  private readonly inTurn = pLimit(1);
  private stopListening?: () => void;

  constructor(private readonly options: StoreOptions) {
    this.outbox = new Outbox(options.storage);
    this.all = this.createConfirmed();
    this.state = createStore(() => this.snapshot(RESOURCE_NAMES));
  }

  async open(): Promise<void> {
    const { guard } = this.options;
    await guard.exclusively(() => this.readStorage());
    this.stopListening = guard.onWriteElsewhere(() => void this.takeTurn(async () => undefined).catch(() => undefined));
  }

  /** Waits for the write in progress. Every later one is refused. */
  async close(): Promise<void> {
    this.stopListening?.();
    await this.inTurn(() => (this.closed = true));
  }

  view<R extends ResourceName>(resource: R): ResourceView<R> {
    return this.state.getState().views[resource];
  }

  confirmed<R extends ResourceName>(resource: R): ConfirmedRecords<R> {
    return this.all[resource];
  }

  async load(resource: ResourceName, shelves: Shelves): Promise<void> {
    const unloaded = this.view(resource).unloaded(shelves);
    if (unloaded.length === 0) return;
    await this.confirmed(resource).load(unloaded);
    this.publish([resource]);
  }

  /** Runs `task` alone, then shows what it did to the resources that it names through `touch`. */
  update<T>(task: (touch: (resource: ResourceName) => void) => Promise<T>): Promise<T> {
    return this.takeTurn(async () => {
      const touched = new Set<ResourceName>();
      try {
        return await task((resource) => touched.add(resource));
      } finally {
        this.publish([...touched]);
        this.options.guard.announceWrite();
      }
    });
  }

  private takeTurn<T>(task: () => Promise<T>): Promise<T> {
    return this.inTurn(() =>
      this.options.guard.exclusively(async (changedElsewhere) => {
        if (this.closed) throw new RuleError('unauthorized');
        if (changedElsewhere) await this.readStorage();
        return task();
      }),
    );
  }

  private createConfirmed(): AllConfirmed {
    const { cache, userId, onLoss } = this.options;
    const entries = RESOURCE_NAMES.map((resource) => {
      const isQueued = (id: string): boolean => this.view(resource).syncOf(id) !== 'synced';
      return [resource, new ConfirmedRecords(resource, cache.within(resource), { userId, isQueued, onLoss })];
    });
    return Object.fromEntries(entries) as AllConfirmed;
  }

  private async readStorage(): Promise<void> {
    const [outbox, all] = [new Outbox(this.options.storage), this.createConfirmed()];
    const reopen = async (resource: ResourceName): Promise<void> => {
      await all[resource].open();
      await all[resource].load([...this.all[resource].loaded]);
    };
    await Promise.all([outbox.open(), ...RESOURCE_NAMES.map(reopen)]);
    this.outbox = outbox;
    this.all = all;
    this.publish(RESOURCE_NAMES);
  }

  private publish(resources: readonly ResourceName[]): void {
    this.state.setState((previous) => this.snapshot(resources, previous));
  }

  private snapshot(changed: readonly ResourceName[], previous?: StoreState): StoreState {
    const { changes, conflicts } = this.outbox;
    const viewOf = <R extends ResourceName>(resource: R): ResourceView<R> =>
      new ResourceView<R>(
        this.confirmed(resource),
        changes.filter((change): change is Change<R> => change.resource === resource),
      );
    const views = Object.fromEntries(changed.map((resource) => [resource, viewOf(resource)]));
    return {
      views: { ...previous?.views, ...views } as StoreState['views'],
      unsynced: [...new Map(changes.map((change) => [recordKey(change), change])).values()],
      conflicts,
      firstPull: RESOURCE_NAMES.filter((resource) => this.all[resource].complete).length / RESOURCE_NAMES.length,
    };
  }
}

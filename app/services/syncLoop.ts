import { createStore, type StoreApi } from 'zustand/vanilla';
import { FIRST_CURSOR, RESOURCE_NAMES, RuleError, type Instant, type ResourceName } from '../../domain';
import type { LocalStore } from '../store/localStore';
import type { ApiClient } from './apiClient';
import type { Device } from './device';
import { pushChanges } from './pushChanges';
import { RetryLoop } from './retryLoop';

const IDLE_DELAY_MS = 30_000;

export interface SyncState {
  syncing: boolean;
  /** Why the last round failed. */
  problem: 'unreachable' | 'storage_failed' | null;
  lastSyncedAt: number | null;
  /** How far the phone's clock is ahead of the server's. */
  clockAheadMs: number;
}

/** Pushes the queue, then pulls what changed. */
export class SyncLoop {
  readonly state: StoreApi<SyncState> = createStore<SyncState>(() => ({
    syncing: false,
    problem: null,
    lastSyncedAt: null,
    clockAheadMs: 0,
  }));
  readonly run: RetryLoop['run'];

  constructor(
    private readonly store: LocalStore,
    private readonly api: ApiClient,
    private readonly device: Device,
    signal: AbortSignal,
  ) {
    this.run = new RetryLoop(() => this.round(), { later: device.later, signal, idleDelayMs: IDLE_DELAY_MS }).run;
  }

  private async round(): Promise<void> {
    this.state.setState({ syncing: true });
    try {
      const pushFailure = await pushChanges(this.store, this.api);
      await this.pullChanges();
      if (pushFailure) throw pushFailure;
      this.state.setState({ syncing: false, problem: null, lastSyncedAt: this.device.moment().now });
    } catch (error) {
      const isStorage = error instanceof RuleError && error.code === 'storage_failed';
      this.state.setState({ syncing: false, problem: isStorage ? 'storage_failed' : 'unreachable' });
      throw error;
    }
  }

  private async pullChanges(): Promise<void> {
    const { cursors, serverTime } = await this.api.changes();
    this.state.setState({ clockAheadMs: this.device.moment().now - Date.parse(serverTime) });
    const behind = RESOURCE_NAMES.filter((resource) => this.store.confirmed(resource).isBehind(cursors[resource]));
    const results = await Promise.allSettled(behind.map((resource) => this.pull(resource, cursors[resource])));
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  }

  private async pull<R extends ResourceName>(resource: R, newest: Instant): Promise<void> {
    for (let hasMore = true; hasMore;) {
      const since = this.store.confirmed(resource).cursor;
      const empty = { items: [], cursor: since, hasMore: false };
      const page = newest === FIRST_CURSOR ? empty : await this.api.pull(resource, since);
      await this.store.update((touch) => {
        touch(resource);
        return this.store.confirmed(resource).acceptPage(page, since);
      });
      hasMore = page.hasMore;
    }
  }
}

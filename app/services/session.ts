import { addDays, dateAt, monthOf, RESOURCE_NAMES, SINGLE_SHELF, type User } from '../../domain';
import { JsonStorage, STORAGE_ROOT } from '../store/jsonStorage';
import { LocalStore } from '../store/localStore';
import { folderOf, TokenVault, type SavedSession } from '../store/savedSession';
import { ApiClient } from './apiClient';
import type { Device } from './device';
import { createSend } from './http';
import { SyncLoop } from './syncLoop';
import { UploadLane } from './uploads/uploadLane';

/** One sign-in's store, requests and sync. All of them end with it. */
export class Session {
  readonly store: LocalStore;
  readonly api: ApiClient;
  readonly sync: SyncLoop;
  readonly uploads: UploadLane;
  /** This user's folder in the device's storage. Sign-out wipes it. */
  readonly storage: JsonStorage;
  readonly signal: AbortSignal;
  readonly vault: TokenVault;
  private readonly cache: JsonStorage;
  private readonly ending = new AbortController();

  constructor(
    readonly saved: SavedSession,
    readonly device: Device,
    onExpired: () => void,
  ) {
    const { signal } = this.ending;
    this.signal = signal;
    this.storage = new JsonStorage(device.storage, STORAGE_ROOT).within(`own/${folderOf(saved)}`);
    this.cache = new JsonStorage(device.cacheStorage, STORAGE_ROOT).within(`cache/${folderOf(saved)}`);
    this.store = new LocalStore({
      userId: saved.user.id,
      storage: this.storage,
      cache: this.cache,
      guard: device.storageGuard,
      onLoss: () => void this.sync.run(),
    });
    this.vault = new TokenVault(device.secrets, saved.id);
    this.api = new ApiClient({ send: createSend(device, saved.server, signal), vault: this.vault, signal, onExpired });
    this.sync = new SyncLoop(this.store, this.api, device, signal);
    this.uploads = new UploadLane(this);
  }

  async open(): Promise<void> {
    await this.store.open();
    // With the small resources and the latest entries at hand, Today is drawn once, and not again as each arrives.
    const month = monthOf(dateAt(this.device.moment()));
    await Promise.all([
      ...RESOURCE_NAMES.map((resource) => this.store.load(resource, [SINGLE_SHELF])),
      this.store.load('time-entries', [monthOf(addDays(`${month}-01`, -1)), month]),
      this.store.load('presence', [month]),
    ]);
    await this.uploads.open();
    void this.sync.run();
  }

  user(): User {
    return this.store.view('me').find(this.saved.user.id) ?? this.saved.user;
  }

  /** How many things exist only on this device. */
  unsyncedCount(): number {
    return this.store.state.getState().unsynced.length + this.uploads.unsyncedCount();
  }

  /** Sends what it can. Resolves when that is done or has failed. */
  async flush(): Promise<void> {
    await this.sync.run();
    await this.uploads.run();
  }

  async close(): Promise<void> {
    this.ending.abort();
    await this.store.close();
  }

  async wipe(): Promise<void> {
    await Promise.all([this.storage.clear(), this.cache.clear(), this.uploads.wipe()]);
  }
}

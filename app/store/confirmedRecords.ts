import {
  FIRST_CURSOR,
  RESOURCES,
  shelfOf,
  type Instant,
  type Page,
  type Records,
  type ResourceName,
} from '../../domain';
import type { JsonStorage } from './jsonStorage';

/** Arrivals wait in the head until there are this many, so that a save does not rewrite its whole month. */
const SHELVE_AFTER = 24;

interface Head<T> {
  cursor: Instant;
  /** The first pull has reached its end. */
  complete: boolean;
  /** Shelves that could not be read, until they are pulled again. */
  lost: string[];
  /** Pinned records and recent arrivals. */
  recent: T[];
}

interface Surroundings {
  userId: string;
  /** Whether an unsent change overlays the record, which then stays at hand. */
  isQueued: (id: string) => boolean;
  onLoss: () => void;
}

/** One resource as the server last told it: a head that is always loaded, and shelves loaded on demand. */
export class ConfirmedRecords<R extends ResourceName> {
  cursor = FIRST_CURSOR;
  complete = false;
  /** Each stored shelf with its tally. */
  index: Record<string, number> = {};
  readonly recent = new Map<string, Records[R]>();
  readonly loaded = new Set<string>();
  private lost = new Set<string>();
  private readonly byId = new Map<string, Records[R]>();
  private readonly byShelf = new Map<string, Map<string, Records[R]>>();
  private readonly loading = new Map<string, Promise<void>>();

  constructor(
    readonly resource: R,
    private readonly storage: JsonStorage,
    private readonly surroundings: Surroundings,
  ) {}

  async open(): Promise<void> {
    const [head, index] = await Promise.all([
      this.storage.read<Head<Records[R]>>('head').catch(() => undefined),
      this.storage.read<Record<string, number>>('index').catch(() => undefined),
    ]);
    if (!Array.isArray(head?.recent) || !index) return;
    this.index = index;
    this.cursor = head.cursor;
    this.complete = head.complete;
    this.lost = new Set(head.lost);
    for (const record of head.recent) this.takeIn(record);
  }

  find = (id: string): Records[R] | undefined => this.byId.get(id);

  on = (shelf: string): Records[R][] => [...(this.byShelf.get(shelf)?.values() ?? [])];

  needsLoading = (shelf: string): boolean => Object.hasOwn(this.index, shelf) && !this.loaded.has(shelf);

  isLost = (shelf: string): boolean => this.lost.has(shelf);

  /** Whether the server holds something that is not here. */
  isBehind = (serverCursor: Instant): boolean => serverCursor > this.cursor || !this.complete || this.lost.size > 0;

  /** The shelves whose stored form recent arrivals have outdated. */
  outdatedShelves(): string[] {
    const shelves = [...this.recent.values()].flatMap((record) => [
      shelfOf(this.resource, record),
      ...(record.formerShelves ?? []),
    ]);
    return [...new Set(shelves)];
  }

  tally(records: readonly Records[R][]): number {
    const { tally } = RESOURCES[this.resource];
    const { userId } = this.surroundings;
    return tally ? records.reduce((sum, record) => (record.deleted ? sum : sum + tally(record, userId)), 0) : 0;
  }

  async load(shelves: readonly string[]): Promise<void> {
    await Promise.all(
      shelves.filter(this.needsLoading).map((shelf) => {
        const loading = this.loading.get(shelf) ?? this.readShelf(shelf);
        this.loading.set(shelf, loading);
        return loading;
      }),
    );
  }

  /** Stores the server's answer to a write. */
  async acceptReply(record: Records[R]): Promise<void> {
    if (record.storedAt <= this.cursor) return;
    this.takeIn(record);
    await this.save(this.cursor, false);
  }

  /** Stores a page that was asked for with `since`. The records are written before the cursor moves. */
  async acceptPage(page: Page<Records[R]>, since: Instant): Promise<void> {
    for (const record of page.items) this.takeIn(record);
    const endsFullPull = !page.hasMore && (!this.complete || this.lost.size > 0);
    // Loading may find a shelf unreadable and send the cursor back, which this page must not undo.
    if (endsFullPull || this.isCrowded()) await this.load(this.outdatedShelves());
    if (since === this.cursor) await this.save(page.cursor, endsFullPull);
  }

  private async save(cursor: Instant, endsFullPull: boolean): Promise<void> {
    const before = this.cursor;
    if (endsFullPull || this.isCrowded()) await this.shelveRecent();
    if (before !== this.cursor) return;
    const lost = endsFullPull ? [] : [...this.lost];
    await this.writeHead({ cursor, complete: this.complete || endsFullPull, lost });
    if (before !== this.cursor) return;
    this.cursor = cursor;
    this.complete ||= endsFullPull;
    this.lost = new Set(lost);
  }

  private writeHead(progress: Omit<Head<Records[R]>, 'recent'>): Promise<void> {
    return this.storage.write('head', { ...progress, recent: [...this.recent.values()] });
  }

  private staysAtHand(record: Records[R]): boolean {
    const pinned = !record.deleted && !!RESOURCES[this.resource].pinned?.(record);
    return pinned || this.surroundings.isQueued(record.id);
  }

  private isCrowded(): boolean {
    return [...this.recent.values()].filter((record) => !this.staysAtHand(record)).length > SHELVE_AFTER;
  }

  private async shelveRecent(): Promise<void> {
    const shelves = this.outdatedShelves();
    await this.load(shelves);
    // A lost shelf is about to look whole, so the loss goes on record first.
    if (this.lost.size > 0)
      await this.writeHead({ cursor: this.cursor, complete: this.complete, lost: [...this.lost] });
    const index = { ...this.index };
    for (const shelf of new Set([...shelves, ...this.lost])) {
      await this.load([shelf]);
      await this.storage.write(`shelf/${shelf}`, this.on(shelf));
      index[shelf] = this.tally(this.on(shelf));
      this.loaded.add(shelf);
    }
    await this.storage.write('index', index);
    this.index = index;
    for (const record of this.recent.values()) if (!this.staysAtHand(record)) this.recent.delete(record.id);
  }

  private async readShelf(shelf: string): Promise<void> {
    const records = await this.storage.read<Records[R][]>(`shelf/${shelf}`).catch(() => undefined);
    this.loaded.add(shelf);
    if (Array.isArray(records)) {
      for (const record of records) if (!this.recent.has(record.id)) this.remember(record);
      return;
    }
    this.lost.add(shelf);
    this.cursor = FIRST_CURSOR;
    this.surroundings.onLoss();
  }

  private takeIn(record: Records[R]): void {
    this.recent.set(record.id, this.remember(record));
  }

  /** Keeps the newest known state of a record, on one shelf only. */
  private remember(record: Records[R]): Records[R] {
    const known = this.byId.get(record.id);
    if (known && known.storedAt >= record.storedAt) return known;
    if (known) this.byShelf.get(shelfOf(this.resource, known))?.delete(record.id);
    const shelf = shelfOf(this.resource, record);
    this.byShelf.set(shelf, (this.byShelf.get(shelf) ?? new Map<string, Records[R]>()).set(record.id, record));
    this.byId.set(record.id, record);
    return record;
  }
}

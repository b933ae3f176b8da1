import { isLockedOut, RESOURCES, shelfOf, type Fault, type Records, type ResourceName } from '../../domain';
import type { ConfirmedRecords } from './confirmedRecords';
import type { Change } from './outbox';

/** Named shelves, or the whole history. */
export type Shelves = readonly string[] | 'every';

export type RecordSync = 'synced' | 'pending' | Fault;

/** What screens see of one resource: the confirmed records overlaid with the queue. Replaced on each change. */
export class ResourceView<R extends ResourceName> {
  private readonly latest = new Map<string, Change<R>>();
  private readonly overlay = new Map<string, Records[R]>();

  constructor(
    private readonly confirmed: ConfirmedRecords<R>,
    private readonly changes: readonly Change<R>[],
  ) {
    for (const change of changes) {
      this.latest.set(change.record.id, change);
      // Once the office has decided, its version is the truth, and the refusal only says so.
      if (change.refusal && isLockedOut(change.refusal)) this.overlay.delete(change.record.id);
      else this.overlay.set(change.record.id, change.record);
    }
  }

  /** Every shelf that holds something, in rising order. */
  shelves(): string[] {
    return [...new Set([...Object.keys(this.confirmed.index), ...this.shelvesToCount()])].sort();
  }

  /** Those of `shelves` that must be loaded before `read` or `tallies` is right. */
  unloaded(shelves: Shelves): string[] {
    return this.named(shelves).filter(this.confirmed.needsLoading);
  }

  isWhole(shelves: Shelves): boolean {
    const { complete, needsLoading, isLost } = this.confirmed;
    return complete && !this.named(shelves).some((shelf) => needsLoading(shelf) || isLost(shelf));
  }

  /** The undeleted records on `shelves`, in no order. */
  read(shelves: Shelves): Records[R][] {
    const wanted = new Set(this.named(shelves));
    return this.overlaid([...wanted].flatMap(this.confirmed.on), (record) => wanted.has(this.shelfOf(record)));
  }

  /** Running timers, open presences and the like, from any shelf. They need no loading. */
  pinned(): Records[R][] {
    const isPinned = RESOURCES[this.confirmed.resource].pinned ?? (() => false);
    return this.overlaid([...this.confirmed.recent.values()].filter(isPinned), isPinned);
  }

  /** A record that is pinned, queued or on a loaded shelf, also a deleted one. */
  find(id: string): Records[R] | undefined {
    return this.overlay.get(id) ?? this.confirmed.find(id);
  }

  syncOf(id: string): RecordSync {
    const change = this.latest.get(id);
    return change ? (change.refusal ?? 'pending') : 'synced';
  }

  /** The shelves whose stored tally is out of date. */
  shelvesToCount(): string[] {
    const queued = this.changes.flatMap(({ record, baseShelf }) => [this.shelfOf(record), baseShelf ?? []].flat());
    return [...new Set([...this.confirmed.outdatedShelves(), ...queued])];
  }

  /** The resource's `tally` by shelf, or undefined until `shelvesToCount` are loaded. */
  tallies(): Record<string, number> | undefined {
    const toCount = this.shelvesToCount();
    if (!this.isWhole(toCount) || this.shelves().some(this.confirmed.isLost)) return undefined;
    const counted = toCount.map((shelf) => [shelf, this.confirmed.tally(this.read([shelf]))] as const);
    return { ...this.confirmed.index, ...Object.fromEntries(counted) };
  }

  private named(shelves: Shelves): readonly string[] {
    return shelves === 'every' ? this.shelves() : shelves;
  }

  private shelfOf(record: Records[R]): string {
    return shelfOf(this.confirmed.resource, record);
  }

  private overlaid(confirmed: Records[R][], belongs: (record: Records[R]) => boolean): Records[R][] {
    const untouched = confirmed.filter(({ id }) => !this.overlay.has(id));
    return [...untouched, ...[...this.overlay.values()].filter(belongs)].filter((record) => !record.deleted);
  }
}

import { isLockedOut, type Fault, type Records, type ResourceName, type SyncedRecord } from '../../domain';
import type { JsonStorage } from './jsonStorage';

/** One record waiting for the server. Its `version` is the `changeId` it is sent with. */
export interface Change<R extends ResourceName = ResourceName> {
  resource: R;
  record: Records[R];
  baseVersion: string | null;
  /** Where the record lay before, whose tally this change also affects. */
  baseShelf: string | null;
  refusal?: Fault;
}

/** The version that did not prevail, kept on show until the user takes or dismisses it. */
export interface Conflict<R extends ResourceName = ResourceName> {
  id: string;
  resource: R;
  /** `lost`: `other` is the user's own edit. `replaced`: it is the edit that theirs overwrote. */
  outcome: 'lost' | 'replaced';
  other: Records[R];
  /** The shelf of the version that prevailed. */
  shelf: string;
}

type Outcome = { done: true } | { done: false; refusal: Fault };

export const recordKey = (change: Change): string => `${change.resource}/${change.record.id}`;

/**
 * The queue. An action is one key that is never rewritten, since iOS can lose a value that shrinks;
 * what became of each of its changes is a key of its own.
 */
export class Outbox {
  /** Unsent and refused changes, oldest first. */
  changes: readonly Change[] = [];
  conflicts: readonly Conflict[] = [];
  private actions = new Map<string, Change[]>();
  private outcomes = new Map<string, Outcome>();
  private readonly stored: Record<'actions' | 'outcomes' | 'conflicts', JsonStorage>;

  constructor(storage: JsonStorage) {
    this.stored = {
      actions: storage.within('action'),
      outcomes: storage.within('outcome'),
      conflicts: storage.within('conflict'),
    };
  }

  async open(): Promise<void> {
    const [actions, outcomes, conflicts] = await Promise.all([
      this.stored.actions.readAll<Change[]>(),
      this.stored.outcomes.readAll<Outcome>(),
      this.stored.conflicts.readAll<Conflict>(),
    ]);
    this.actions = actions;
    this.outcomes = outcomes;
    this.conflicts = [...conflicts.values()];
    this.refresh();
  }

  async add(changes: Change[], actionId: string): Promise<void> {
    const last = Number.parseInt([...this.actions.keys()].pop() ?? '0', 10);
    const key = `${String(last + 1).padStart(9, '0')}.${actionId}`;
    await this.stored.actions.write(key, changes);
    this.actions.set(key, changes);
    this.refresh();
  }

  has = (change: Change): boolean => this.changes.some(({ record }) => record.version === change.record.version);

  historyOf = (change: Change): Change[] => this.changes.filter((other) => recordKey(other) === recordKey(change));

  /** The version that the server knows as this change's base: a refused change never became one. */
  baseVersionOf(change: Change): string | null {
    const refusedBase = this.changes.find(({ record, refusal }) => refusal && record.version === change.baseVersion);
    return refusedBase ? this.baseVersionOf(refusedBase) : change.baseVersion;
  }

  /** The server's word that this version can no longer be changed, which may arrive before its successor does. */
  lockOn({ id, version }: SyncedRecord): Fault | undefined {
    const edits = this.changes.filter((change) => change.record.id === id && change.baseVersion === version);
    return edits.flatMap(({ refusal }) => refusal ?? []).find(isLockedOut);
  }

  async refuse(change: Change, refusal: Fault): Promise<void> {
    await this.setOutcome(change, { done: false, refusal });
  }

  async retry(change: Change): Promise<void> {
    await this.forgetOutcome(change.record.version);
    this.refresh();
  }

  /** Lets go of a change, and of the earlier ones to its record, which it includes. */
  async release(change: Change): Promise<void> {
    const history = this.historyOf(change);
    const position = history.findIndex(({ record }) => record.version === change.record.version);
    for (const each of history.slice(0, position + 1)) await this.finish(each);
  }

  async addConflict(conflict: Conflict): Promise<void> {
    await this.stored.conflicts.write(conflict.id, conflict);
    this.conflicts = [...this.conflicts.filter(({ id }) => id !== conflict.id), conflict];
  }

  async removeConflict(conflict: Conflict): Promise<void> {
    await this.stored.conflicts.remove(conflict.id);
    this.conflicts = this.conflicts.filter(({ id }) => id !== conflict.id);
  }

  private async finish(change: Change): Promise<void> {
    const isThis = ({ record }: Change): boolean => record.version === change.record.version;
    const [key, changes] = [...this.actions].find(([, each]) => each.some(isThis)) ?? [];
    if (!key || !changes) return;
    if (changes.some((each) => !isThis(each) && !this.outcomes.get(each.record.version)?.done)) {
      return this.setOutcome(change, { done: true });
    }
    await this.stored.actions.remove(key);
    this.actions.delete(key);
    this.refresh();
    // This also clears what a crash at this very point left behind.
    const queued = new Set([...this.actions.values()].flat().map(({ record }) => record.version));
    for (const changeId of this.outcomes.keys()) if (!queued.has(changeId)) await this.forgetOutcome(changeId);
  }

  private async setOutcome(change: Change, outcome: Outcome): Promise<void> {
    await this.stored.outcomes.write(change.record.version, outcome);
    this.outcomes.set(change.record.version, outcome);
    this.refresh();
  }

  private async forgetOutcome(changeId: string): Promise<void> {
    await this.stored.outcomes.remove(changeId);
    this.outcomes.delete(changeId);
  }

  private refresh(): void {
    this.changes = [...this.actions.values()].flat().flatMap((change) => {
      const outcome = this.outcomes.get(change.record.version);
      if (!outcome) return [change];
      return outcome.done ? [] : [{ ...change, refusal: outcome.refusal }];
    });
  }
}

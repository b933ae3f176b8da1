import { CompiledQuery } from 'kysely';
import { prepared } from './prepared';
import type { Database } from './tables';

/** What a write works with. No other write, in this process or another, runs meanwhile. */
export interface Tx {
  db: Database;
  now: number;
  /** A `storedAt` later than every one before it. */
  nextStamp(): number;
}

/** Runs `job` atomically, and resolves once its changes are on disk. A job must wait for nothing but `tx.db`. */
export type Write = <T>(job: (tx: Tx) => Promise<T>) => Promise<T>;

interface Waiting {
  /** Does the work, and returns how to announce its result after the commit. */
  run(tx: Tx): Promise<() => void>;
  reject(error: unknown): void;
}

// PostgreSQL slows down past 64 savepoints in one transaction.
const MOST_PER_COMMIT = 60;

const BEGIN_JOB = CompiledQuery.raw('savepoint job');
const UNDO_JOB = CompiledQuery.raw('rollback to savepoint job');
const END_JOB = CompiledQuery.raw('release savepoint job');

// The update takes the lock. As it is held until the commit, no reader can see a later stamp before an earlier one.
const lockStamps = prepared((db) =>
  db
    .updateTable('server_state')
    .set((row) => ({ last_stamp: row.ref('last_stamp') }))
    .returning('last_stamp'),
);
const keepStamp = prepared((db, { stamp }: { stamp: number }) =>
  db.updateTable('server_state').set({ last_stamp: stamp }),
);

async function runGroup(db: Database, group: Waiting[], clock: () => number): Promise<(() => void)[]> {
  const [state] = await lockStamps(db, {});
  if (!state) throw new Error('The table server_state has lost its row.');
  let stamp = state.last_stamp;
  const now = clock();
  const tx: Tx = { db, now, nextStamp: () => (stamp = Math.max(now, stamp + 1)) };
  const announcements: (() => void)[] = [];
  for (const job of group) {
    await db.executeQuery(BEGIN_JOB);
    try {
      announcements.push(await job.run(tx));
    } catch (error) {
      await db.executeQuery(UNDO_JOB);
      announcements.push(() => job.reject(error));
    }
    await db.executeQuery(END_JOB);
  }
  await keepStamp(db, { stamp });
  return announcements;
}

/** Writes that arrive together share one transaction, and so one flush to disk. */
export function createWriteQueue(db: Database, clock: () => number): Write {
  const waiting: Waiting[] = [];
  let busy = false;

  async function commitNextGroup(): Promise<void> {
    const group = waiting.splice(0, MOST_PER_COMMIT);
    try {
      const announcements = await db.transaction().execute((tx) => runGroup(tx, group, clock));
      for (const announce of announcements) announce();
    } catch (error) {
      for (const job of group) job.reject(error);
    }
    busy = waiting.length > 0;
    if (busy) setImmediate(commitNextGroup);
  }

  return (job) =>
    new Promise((resolve, reject) => {
      waiting.push({ run: (tx) => job(tx).then((result) => () => resolve(result)), reject });
      if (!busy) setImmediate(commitNextGroup);
      busy = true;
    });
}

import {
  admitEntry,
  admitPresence,
  monthOf,
  toInstant,
  versionToTake,
  writesOf,
  type Admission,
  type ResourceName,
  type Write,
} from '../../domain';
import type { Change, Conflict } from '../store/outbox';
import { perform, type ActionContext } from './actions';
import type { Session } from './session';

/** Drops a refused change, which brings the confirmed record back. */
export function discardChange({ store }: Session, change: Change): Promise<void> {
  return store.update(async (touch) => {
    touch(change.resource);
    await store.outbox.release(change);
  });
}

export async function retryChange({ store, sync }: Session, change: Change): Promise<void> {
  await store.update(async (touch) => {
    touch(change.resource);
    await store.outbox.retry(change);
  });
  await sync.run();
}

export function dismissConflict({ store }: Session, conflict: Conflict): Promise<void> {
  return store.update(() => store.outbox.removeConflict(conflict));
}

const recordsOf = <T>(admission: Admission<T> | null): T[] =>
  admission ? [...admission.alsoChanged, admission.record] : [];

/** Applies the server's rules at once, so that taking a version never shows two timers or an overfull day. */
async function withinRules(write: Write, { moment, today, read, view }: ActionContext): Promise<Write[]> {
  const sentAt = toInstant(moment.now);
  const verdict = { wins: true, sawStored: true, missedEdit: false, updatedAt: sentAt };
  if (write.resource === 'time-entries') {
    const { record: sent } = write;
    const months = [sent, ...view('time-entries').pinned()].map(({ date }) => monthOf(date));
    const neighbours = await read('time-entries', months);
    const stored = view('time-entries').find(sent.id);
    return writesOf('time-entries', recordsOf(admitEntry({ sent, sentAt, stored, verdict, neighbours, today })));
  }
  if (write.resource === 'presence') {
    const { record: sent } = write;
    const open = view('presence')
      .pinned()
      .filter(({ to }) => to === null);
    return writesOf(
      'presence',
      recordsOf(admitPresence({ sent, stored: view('presence').find(sent.id), verdict, open, today })),
    );
  }
  return [write];
}

export async function takeOtherVersion<R extends ResourceName>(session: Session, conflict: Conflict<R>): Promise<void> {
  const { resource, other, shelf } = conflict;
  await perform(session, async (context) => {
    await context.read(resource, [shelf]);
    if (!context.view(resource).find(other.id)) await context.read(resource);
    const current = context.view(resource).find(other.id);
    const taken = current && versionToTake(resource, other, current);
    const [write] = writesOf(resource, taken ? [taken] : []);
    return write ? withinRules(write, context) : [];
  });
  await dismissConflict(session, conflict);
}

import type { Draft, EntryDraft, PresenceDraft, Stamps } from '../records';
import { isOpen } from '../time/presence';
import { isRunning } from '../time/timer';
import { withTimingOf } from './admitEntry';
import { withEndOf } from './admitPresence';
import type { Records, ResourceName } from './resources';

const STAMPS: readonly string[] = ['updatedAt', 'version', 'storedAt', 'formerShelves'] satisfies (keyof Stamps)[];

/** Fields that nobody types, so a difference in them alone is not worth a question. */
const BOOKKEEPING = new Set([
  ...STAMPS,
  ...['lastRun', 'needsReview', 'reviewReason', 'source', 'timeZone', 'fromFold', 'toFold'],
  ...['days', 'createdAt', 'sentAt', 'readAt', 'completedAt', 'imageUri'],
]);

export const withoutStamps = <T extends object>(record: T): Draft<T> =>
  Object.fromEntries(Object.entries(record).filter(([field]) => !STAMPS.includes(field))) as Draft<T>;

function entryToTake(other: EntryDraft, current: EntryDraft): EntryDraft {
  if (other.startedAt === null) return isRunning(current) ? { ...other, startedAt: current.startedAt } : other;
  const runHasEnded = !!current.lastRun && current.lastRun.to >= other.startedAt;
  return runHasEnded ? withTimingOf(other, current) : other;
}

const presenceToTake = (other: PresenceDraft, current: PresenceDraft): PresenceDraft =>
  isOpen(other) ? withEndOf(other, current) : other;

const TAKE: { [R in ResourceName]?: (other: Draft<Records[R]>, current: Draft<Records[R]>) => Draft<Records[R]> } = {
  'time-entries': entryToTake,
  presence: presenceToTake,
  // The server merges profile fields one by one, so there is never another version to take.
  me: (_, current) => current,
};

/**
 * The record as it would be after taking the other side of a conflict, or null if that changes nothing.
 * Taking it neither restarts a run that has ended nor drops one that is going.
 */
export function versionToTake<R extends ResourceName>(
  resource: R,
  other: Records[R],
  current: Records[R],
): Draft<Records[R]> | null {
  const [theirs, ours] = [withoutStamps(other), withoutStamps(current)];
  const taken = TAKE[resource]?.(theirs, ours) ?? theirs;
  if (current.deleted && Reflect.get(taken, 'deleted')) return null;
  const differs = Object.entries(taken).some(
    ([field, value]) => !BOOKKEEPING.has(field) && JSON.stringify(value) !== JSON.stringify(Reflect.get(ours, field)),
  );
  return differs ? taken : null;
}

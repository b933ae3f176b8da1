import { addDays, toInstant } from '../dates';
import { RuleError } from '../faults';
import { SETTLED, type EntryDraft } from '../records';
import { dateAt, msAt, wallClockAt, type ClockTime, type Moment } from '../zone';
import { checkEntry, roomFor } from './entries';
import { HOUR_SECONDS } from './format';

/** Past this, a timer or a clock-in was probably forgotten. */
export const FORGOTTEN_AFTER_SECONDS = 10 * HOUR_SECONDS;

/** Two devices' clocks may differ by this much without anything being wrong. */
export const CLOCK_SKEW_SECONDS = 60;

export type Work = Pick<EntryDraft, 'projectId' | 'taskId' | 'description' | 'billable'>;

export const isRunning = (entry: EntryDraft): boolean => entry.startedAt !== null && !entry.deleted;

const secondsSince = (from: string, now: number): number => Math.round((now - Date.parse(from)) / 1000);

export const runSeconds = (entry: EntryDraft, now: number): number =>
  entry.startedAt === null ? 0 : Math.max(0, secondsSince(entry.startedAt, now));

export const elapsedSeconds = (entry: EntryDraft, now: number): number => entry.seconds + runSeconds(entry, now);

export const blankEntry = (work: Work, owner: Pick<EntryDraft, 'id' | 'userId' | 'date'>): EntryDraft => ({
  id: owner.id,
  userId: owner.userId,
  date: owner.date,
  projectId: work.projectId,
  taskId: work.taskId,
  description: work.description,
  billable: work.billable,
  seconds: 0,
  startedAt: null,
  startTime: null,
  endTime: null,
  lastRun: null,
  deleted: false,
  ...SETTLED,
});

/** Keeps a stopped entry within the 24 hours of its day, and says so where that takes time off it. */
export function holdWithinDay(entry: EntryDraft, entries: readonly EntryDraft[]): EntryDraft {
  const room = roomFor(entry, entries);
  if (entry.seconds < 0 || entry.seconds > room) {
    const seconds = Math.max(0, Math.min(entry.seconds, room));
    return { ...entry, seconds, needsReview: true, reviewReason: 'end_unknown' };
  }
  return entry.seconds === 0 && !entry.needsReview ? { ...entry, deleted: true } : entry;
}

/** Never refuses. An implausible run is kept in `lastRun` and marked, so that the app asks for its real end. */
export function stopTimer(entry: EntryDraft, entries: readonly EntryDraft[], now: number): EntryDraft {
  if (entry.startedAt === null) throw new RuleError('no_timer_running');
  const run = secondsSince(entry.startedAt, now);
  const doubtful = run > FORGOTTEN_AFTER_SECONDS || run < -CLOCK_SKEW_SECONDS;
  const stopped: EntryDraft = {
    ...entry,
    seconds: elapsedSeconds(entry, now),
    startedAt: null,
    lastRun: { from: entry.startedAt, to: toInstant(now), secondsBefore: entry.seconds },
    ...(doubtful ? { needsReview: true, reviewReason: 'end_unknown' } : SETTLED),
  };
  return holdWithinDay(stopped, entries);
}

/** Stops whatever runs among `entries`, which must include the other entries of those days. */
export function stopAllTimers(entries: readonly EntryDraft[], now: number): EntryDraft[] {
  const stopped: EntryDraft[] = [];
  for (const entry of entries.filter(isRunning)) {
    const notYetStopped = entries.filter((other) => !stopped.some(({ id }) => id === other.id));
    stopped.push(stopTimer(entry, [...notYetStopped, ...stopped], now));
  }
  return stopped;
}

/** The records to write, in order: whatever was running, stopped, then the new timer. */
export function startTimer(
  work: Work,
  owner: Pick<EntryDraft, 'id' | 'userId'>,
  entries: readonly EntryDraft[],
  moment: Moment,
): EntryDraft[] {
  const today = dateAt(moment);
  const started = { ...blankEntry(work, { ...owner, date: today }), startedAt: toInstant(moment.now) };
  checkEntry(started, entries, today);
  return [...stopAllTimers(entries, moment.now), started];
}

/**
 * Runs an entry on. One that must stay as it is gets a new entry for the same work instead:
 * it lies on another day, was typed as start and end, or still waits for its review.
 */
export function continueEntry(
  entry: EntryDraft,
  newId: string,
  entries: readonly EntryDraft[],
  moment: Moment,
): EntryDraft[] {
  if (isRunning(entry)) return [];
  if (entry.date !== dateAt(moment) || entry.startTime !== null || entry.needsReview) {
    return startTimer(entry, { id: newId, userId: entry.userId }, entries, moment);
  }
  return [...stopAllTimers(entries, moment.now), { ...entry, startedAt: toInstant(moment.now) }];
}

/** The past moment that a typed start means: the nearest to the present start, which may be across midnight. */
export function startMeantBy(time: ClockTime, startedAt: number, { now, zone }: Moment): number {
  const date = dateAt({ now: startedAt, zone });
  const dayBefore = msAt(addDays(date, -1), time, zone);
  const [nearest] = [
    ...(now - dayBefore <= FORGOTTEN_AFTER_SECONDS * 1000 ? [dayBefore] : []),
    msAt(date, time, zone),
    msAt(date, time, zone, true),
    msAt(addDays(date, 1), time, zone),
  ]
    .filter((ms) => ms <= now)
    .sort((a, b) => Math.abs(a - startedAt) - Math.abs(b - startedAt));
  if (nearest === undefined) throw new RuleError('start_in_future', 'startTime');
  return nearest;
}

/** A first run takes its date along. A later run cannot reach back into time that the entry holds already. */
export function moveStart(entry: EntryDraft, start: number, { now, zone }: Moment): EntryDraft {
  if (entry.startedAt === null) throw new RuleError('no_timer_running');
  if (start > now) throw new RuleError('start_in_future', 'startTime');
  if (entry.seconds === 0) return { ...entry, startedAt: toInstant(start), date: dateAt({ now: start, zone }) };
  const lastStop = entry.lastRun && entry.lastRun.to <= entry.startedAt ? Date.parse(entry.lastRun.to) : start;
  // A typed time has no seconds, so the minute of the last stop means that stop.
  if (start <= lastStop - 60_000) {
    throw new RuleError('start_before_last_stop', 'startTime', { time: wallClockAt({ now: lastStop, zone }).time });
  }
  return { ...entry, startedAt: toInstant(Math.max(start, lastStop)) };
}

import { addDays, DAY_MS, toInstant } from '../dates';
import { RuleError } from '../faults';
import { SETTLED, type EntryDraft, type PresenceDraft } from '../records';
import { dateAt, msAt, type Moment } from '../zone';
import { roomFor } from './entries';
import { closePresence, presenceStart, zoneOf } from './presence';
import { blankEntry, FORGOTTEN_AFTER_SECONDS } from './timer';

export const LONGEST_RUN_DAYS = 31;

/** The run whose end is in question, in milliseconds. A running timer's has no `to`. */
export interface Run {
  from: number;
  to: number | null;
  secondsBefore: number;
}

export function runOf({ startedAt, seconds, lastRun }: EntryDraft): Run | null {
  if (startedAt !== null) return { from: Date.parse(startedAt), to: null, secondsBefore: seconds };
  return lastRun && { ...lastRun, from: Date.parse(lastRun.from), to: Date.parse(lastRun.to) };
}

/** When a run that is still going begins to count as forgotten. */
export function forgottenAt(record: EntryDraft | PresenceDraft, zone: string): number {
  const start = 'from' in record ? presenceStart(record, zoneOf(record, zone)) : Date.parse(record.startedAt ?? '');
  return start + FORGOTTEN_AFTER_SECONDS * 1000;
}

function checkEnd(start: number, end: number, now: number): void {
  if (end <= start) throw new RuleError('end_before_start', 'endTime');
  if (end > now) throw new RuleError('end_in_future', 'endTime');
  if (end - start > LONGEST_RUN_DAYS * DAY_MS)
    throw new RuleError('run_too_long', 'endTime', { days: LONGEST_RUN_DAYS });
}

/**
 * Ends the entry's run at `end`. A run that its day cannot hold is cut at each midnight, and what a day has
 * no room for moves on to the next, so that every second is booked. `entries` must include those days.
 */
export function endRunAt(entry: EntryDraft, end: number, entries: readonly EntryDraft[], moment: Moment): EntryDraft[] {
  const run = runOf(entry);
  if (!run) throw new RuleError('changed_meanwhile');
  checkEnd(run.from, end, moment.now);
  const lastRun = { from: toInstant(run.from), to: toInstant(end), secondsBefore: run.secondsBefore };
  const secondsUntil = (ms: number): number => run.secondsBefore + Math.round((Math.min(ms, end) - run.from) / 1000);
  const total = secondsUntil(end);
  const ended: EntryDraft = { ...entry, ...SETTLED, startedAt: null, startTime: null, endTime: null, lastRun };
  if (total <= roomFor(entry, entries)) return [{ ...ended, seconds: total, deleted: total === 0 }];

  const firstDay = dateAt({ now: run.from, zone: moment.zone });
  const parts: EntryDraft[] = [];
  for (let day = 0, booked = 0; booked < total; day += 1) {
    const date = addDays(entry.date, day);
    // Two devices that settle the same run must arrive at the same ids.
    const id = `${entry.id.slice(-70)}-${run.from.toString(36)}-${date}`;
    const part = day === 0 ? ended : blankEntry(entry, { id, userId: entry.userId, date });
    const due = secondsUntil(msAt(addDays(firstDay, day), '24:00', moment.zone)) - booked;
    const seconds = Math.min(due, roomFor(part, entries));
    if (seconds > 0 || day === 0) parts.push({ ...part, seconds, deleted: seconds === 0 });
    booked += seconds;
  }
  return parts;
}

/** Ends an open presence, or one that was held to its first day, at `end`. */
export function endPresenceAt(presence: PresenceDraft, end: number, moment: Moment): PresenceDraft[] {
  const zone = zoneOf(presence, moment.zone);
  checkEnd(presenceStart(presence, zone), end, moment.now);
  return closePresence(presence, end, zone);
}

/** The user agrees with the entry as it stands. An empty one has nothing to keep. */
export const acceptEntry = (entry: EntryDraft): EntryDraft => ({
  ...entry,
  ...SETTLED,
  deleted: entry.seconds === 0 && entry.startedAt === null,
});

export const acceptPresence = (presence: PresenceDraft): PresenceDraft => ({
  ...presence,
  ...SETTLED,
  deleted: presence.from === presence.to && presence.fromFold === presence.toFold,
});

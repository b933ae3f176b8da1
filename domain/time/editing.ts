import type { IsoDate } from '../dates';
import { RuleError } from '../faults';
import { SETTLED, type EntryDraft } from '../records';
import { dateAt, msAt, wallClockAt, type ClockTime, type Moment } from '../zone';
import { checkEntry, checkRoom, roomFor, sumSeconds } from './entries';
import { formatDuration } from './format';
import { blankEntry, elapsedSeconds, moveStart, type Work } from './timer';
import { typedMoment } from './typed';

export interface Span {
  startTime: ClockTime;
  endTime: ClockTime;
}

/** A duration, a start and an end, or the new start of a running timer in milliseconds. */
export type Timing = { seconds: number } | Span | { start: number };

/** Only what the user changed, so that the rest stays exact and survives an edit from elsewhere. */
export type EntryChange = Partial<Work> & { date?: IsoDate; timing?: Timing };

/** Real elapsed time, which on the day of a clock change is not the difference of the two times. */
export function spanSeconds(date: IsoDate, { startTime, endTime }: Span, zone: string): number {
  if (startTime >= endTime) throw new RuleError('end_before_start', 'endTime');
  const start = typedMoment(date, startTime, zone, 'startTime');
  return (typedMoment(date, endTime, zone, 'endTime') - start) / 1000;
}

const typedSpan = ({ startTime, endTime }: EntryDraft): Span | null =>
  startTime && endTime ? { startTime, endTime } : null;

/** The latest run in milliseconds, while the entry's seconds still are what the timer counted. */
export function countedRun(entry: EntryDraft, now: number): { from: number; to: number } | null {
  if (entry.startedAt !== null) return { from: Date.parse(entry.startedAt), to: now };
  if (!entry.lastRun) return null;
  const [from, to] = [Date.parse(entry.lastRun.from), Date.parse(entry.lastRun.to)];
  return entry.lastRun.secondsBefore + Math.round((to - from) / 1000) === entry.seconds ? { from, to } : null;
}

/** When a stopped entry took place: as typed, or as its timer ran if that was once and within its day. */
export function spanOf(entry: EntryDraft, zone: string): Span | null {
  const run = entry.startedAt === null && entry.lastRun?.secondsBefore === 0 ? countedRun(entry, 0) : null;
  if (!run || typedSpan(entry)) return typedSpan(entry);
  const [start, end] = [wallClockAt({ now: run.from, zone }), wallClockAt({ now: run.to, zone })];
  return start.date === entry.date && end.date === entry.date ? { startTime: start.time, endTime: end.time } : null;
}

function withTiming(entry: EntryDraft, timing: Timing, moment: Moment): EntryDraft {
  if ('start' in timing) return moveStart(entry, timing.start, moment);
  // The user typed this for a stopped entry, and it has been continued elsewhere since.
  if (entry.startedAt !== null) throw new RuleError('changed_meanwhile');
  if ('seconds' in timing) return { ...entry, ...SETTLED, seconds: timing.seconds, startTime: null, endTime: null };
  return { ...entry, ...SETTLED, ...timing, seconds: spanSeconds(entry.date, timing, moment.zone) };
}

/** `entries` must include those of the day on which the entry ends up. */
export function editEntry(
  entry: EntryDraft,
  change: EntryChange,
  entries: readonly EntryDraft[],
  moment: Moment,
): EntryDraft {
  const { timing: typed, ...fields } = change;
  const moved = { ...entry, ...fields };
  const timing = typed ?? (moved.date === entry.date ? null : typedSpan(entry));
  const edited = timing ? withTiming(moved, timing, moment) : moved;
  checkEntry(edited, entries, dateAt(moment));
  return edited;
}

/** Stopped copies of `originals` on `date`: all of them, or none where the day cannot hold them. */
export function copyEntries(
  originals: readonly EntryDraft[],
  to: { date: IsoDate; newId: () => string },
  entries: readonly EntryDraft[],
  moment: Moment,
): EntryDraft[] {
  const { date, newId } = to;
  const copies = originals.map((original): EntryDraft => {
    const seconds = elapsedSeconds(original, moment.now);
    const span = typedSpan(original);
    // A copy keeps its length. Where a clock change makes its times say otherwise, they stay behind.
    const fits =
      span && msAt(date, span.endTime, moment.zone) - msAt(date, span.startTime, moment.zone) === seconds * 1000;
    return { ...blankEntry(original, { id: newId(), userId: original.userId, date }), seconds, ...(fits && span) };
  });
  for (const copy of copies) checkEntry(copy, entries, dateAt(moment));
  checkRoom(sumSeconds(copies), roomFor({ id: '', date }, entries));
  return copies;
}

export const shareText = (entry: EntryDraft, names: { project: string; task: string }, now: number): string =>
  [entry.date, names.project, names.task, formatDuration(elapsedSeconds(entry, now)), entry.description.trim()]
    .filter(Boolean)
    .join(' · ');

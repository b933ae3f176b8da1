import { yearsAfter, type IsoDate } from '../dates';
import { RuleError } from '../faults';
import type { EntryDraft } from '../records';
import { DAY_SECONDS, formatDuration, wholeMinutes } from './format';

export const sumSeconds = (entries: readonly Pick<EntryDraft, 'seconds' | 'deleted'>[]): number =>
  entries.reduce((sum, entry) => (entry.deleted ? sum : sum + entry.seconds), 0);

/** How much `entry` may hold, given the other entries of its day among `entries`. */
export const roomFor = (entry: Pick<EntryDraft, 'id' | 'date'>, entries: readonly EntryDraft[]): number =>
  Math.max(0, DAY_SECONDS - sumSeconds(entries.filter((other) => other.date === entry.date && other.id !== entry.id)));

export function checkDateInReach(date: IsoDate, today: IsoDate): void {
  if (date > today && date > yearsAfter(today, 1)) throw new RuleError('date_too_far', 'date');
}

export function checkRoom(seconds: number, room: number): void {
  if (seconds > room) throw new RuleError('day_too_long', 'seconds', { free: formatDuration(wholeMinutes(room)) });
}

/** Throws the first rule that `entry` breaks. `entries` must include those of its day. */
export function checkEntry(entry: EntryDraft, entries: readonly EntryDraft[], today: IsoDate): void {
  if (!entry.projectId) throw new RuleError('project_required', 'projectId');
  if (!entry.taskId) throw new RuleError('task_required', 'taskId');
  checkDateInReach(entry.date, today);
  if (entry.startTime && entry.endTime && entry.startTime >= entry.endTime) {
    throw new RuleError('end_before_start', 'endTime');
  }
  const mayBeEmpty = entry.startedAt !== null || entry.needsReview;
  if (entry.seconds < (mayBeEmpty ? 0 : 1)) throw new RuleError('duration_not_positive', 'seconds');
  if (entry.seconds > DAY_SECONDS) throw new RuleError('duration_too_long', 'seconds');
  checkRoom(entry.seconds, roomFor(entry, entries));
}

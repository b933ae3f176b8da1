import type { IsoDate } from '../dates';
import { RuleError } from '../faults';
import { LIMITS } from '../limits';
import type { EntryDraft, PresenceDraft } from '../records';
import { dateAt, wallClockAt, type Moment } from '../zone';
import { spanOf, spanSeconds, type EntryChange, type Timing } from './editing';
import { checkDateInReach } from './entries';
import { formatDuration } from './format';
import type { PresenceChange } from './presenceEditing';
import { moveStart, startMeantBy, type Work } from './timer';
import { LONGEST_TEXT, orFault, parseDuration, readClockTime, readDuration, readEndTime } from './typed';

/** The editor's fields, as typed. Each is named as rules name it in a fault. */
export interface EntryForm extends Work {
  date: IsoDate;
  mode: 'duration' | 'span' | 'running';
  seconds: string;
  startTime: string;
  endTime: string;
}

export function entryFormOf(entry: EntryDraft, zone: string): EntryForm {
  const { date, projectId, taskId, description, billable, startedAt } = entry;
  const fields = { date, projectId, taskId, description, billable, seconds: '', startTime: '', endTime: '' };
  if (startedAt !== null) {
    return { ...fields, mode: 'running', startTime: wallClockAt({ now: Date.parse(startedAt), zone }).time };
  }
  const seconds = entry.seconds > 0 ? formatDuration(entry.seconds) : '';
  return { ...fields, seconds, ...spanOf(entry, zone), mode: entry.startTime && entry.endTime ? 'span' : 'duration' };
}

const changedFields = <T, Name extends keyof T>(form: T, before: T, names: readonly Name[]): Partial<Pick<T, Name>> =>
  Object.fromEntries(names.filter((name) => form[name] !== before[name]).map((name) => [name, form[name]])) as Partial<
    Pick<T, Name>
  >;

const TIME_AGO = /^(?:vor\s|[-−–])?(.*\d\s?[hms][a-z]*\.?(?:\s?\d+)?)(?:\sago)?$/i;

/** A running timer's start, typed as a time of day or as a time ago, such as "20m". */
export function readStart(typed: string, entry: EntryDraft, moment: Moment): number {
  const startedAt = entry.startedAt === null ? moment.now : Date.parse(entry.startedAt);
  const byClock = orFault(() => startMeantBy(readClockTime(typed, 'startTime'), startedAt, moment));
  const [, ago = ''] = (typed.length <= LONGEST_TEXT && TIME_AGO.exec(typed.trim())) || [];
  const seconds = parseDuration(ago);
  const byAgo = seconds === null ? byClock : moment.now - seconds * 1000;
  if (byAgo instanceof RuleError) throw byAgo;
  if (byClock instanceof RuleError) return byAgo;
  // "1h" and "9h30" can be either, and the one nearer to the present start is meant.
  return Math.abs(byClock - startedAt) < Math.abs(byAgo - startedAt) ? byClock : byAgo;
}

function timingOf(form: EntryForm, entry: EntryDraft, moment: Moment): Timing {
  if (form.mode === 'duration') return { seconds: readDuration(form.seconds) };
  if (form.mode === 'running') {
    const start = readStart(form.startTime, entry, moment);
    moveStart(entry, start, moment);
    return { start };
  }
  const span = { startTime: readClockTime(form.startTime, 'startTime'), endTime: readEndTime(form.endTime, 'endTime') };
  spanSeconds(form.date, span, moment.zone);
  return span;
}

const TIMING_FIELDS = { duration: ['seconds'], span: ['startTime', 'endTime'], running: ['startTime'] } as const;

/** What differs from the form as it opened. Untouched times are not read back, since they show no seconds. */
export function entryChangeOf(
  form: EntryForm,
  opened: EntryForm | null,
  entry: EntryDraft,
  moment: Moment,
): EntryChange {
  const before = opened ?? entryFormOf(entry, moment.zone);
  const fields = changedFields(form, before, ['date', 'projectId', 'taskId', 'description', 'billable']);
  const isUntouched =
    opened?.mode === form.mode && TIMING_FIELDS[form.mode].every((name) => form[name] === before[name]);
  return isUntouched ? fields : { ...fields, timing: timingOf(form, entry, moment) };
}

const faultsOf = (checks: (() => unknown)[]): RuleError[] =>
  checks.map(orFault).filter((result) => result instanceof RuleError);

/** Every fault that shows without the day's other entries. `opened` is null for a new entry. */
export const entryFormFaults = (
  form: EntryForm,
  opened: EntryForm | null,
  entry: EntryDraft,
  moment: Moment,
): RuleError[] =>
  faultsOf([
    () => entryChangeOf(form, opened, entry, moment),
    () => form.mode === 'span' && readEndTime(form.endTime, 'endTime'),
    () => checkDateInReach(form.date, dateAt(moment)),
    () => !form.projectId && new RuleError('project_required', 'projectId'),
    () => !!form.projectId && !form.taskId && new RuleError('task_required', 'taskId'),
    () =>
      form.description.length > LIMITS.textLength &&
      new RuleError('too_long', 'description', { max: LIMITS.textLength }),
  ]);

export interface PresenceForm {
  date: IsoDate;
  from: string;
  to: string;
}

/** What differs from `presence`, or all of it for a new one. An empty end needs `mayStayOpen`. */
export function presenceChangeOf(
  form: PresenceForm,
  presence: PresenceDraft | null,
  mayStayOpen: boolean,
): PresenceChange {
  const from = readClockTime(form.from, 'from');
  const typed = { date: form.date, from, to: mayStayOpen && form.to.trim() === '' ? null : readEndTime(form.to, 'to') };
  return presence ? changedFields(typed, presence, ['date', 'from', 'to']) : typed;
}

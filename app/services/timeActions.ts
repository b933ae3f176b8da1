import {
  acceptEntry,
  acceptPresence,
  addDays,
  blankEntry,
  blankPresence,
  clockIn,
  clockOut,
  continueEntry,
  copyEntries,
  dateAt,
  eachDay,
  editEntry,
  editPresence,
  endPresenceAt,
  endRunAt,
  isOpen,
  isRunning,
  LONGEST_RUN_DAYS,
  monthOf,
  newestFirst,
  recentTaskIds,
  RuleError,
  sparingOthers,
  startTimer,
  stopAllTimers,
  workOn,
  writesOf,
  type EntryChange,
  type EntryDraft,
  type IsoDate,
  type Presence,
  type PresenceChange,
  type Records,
  type TimeEntry,
  type Work,
} from '../../domain';
import type { Action, ActionContext } from './actions';

export type TimeResource = 'time-entries' | 'presence';

/** Names a record and the day on which the user saw it, so that only that month is read. */
export interface Dated {
  id: string;
  date: IsoDate;
}

const monthsOf = (dates: readonly IsoDate[]): string[] => [...new Set(dates.map(monthOf))];

/** The entries that rules need: those of `dates`, and of any day on which a timer runs. */
function entriesAround({ read, view }: ActionContext, ...dates: IsoDate[]): Promise<TimeEntry[]> {
  const running = view('time-entries').pinned().filter(isRunning);
  return read('time-entries', monthsOf([...dates, ...running.map(({ date }) => date)]));
}

/** The record as it is now, which a sync may have changed or deleted since the user saw it. */
async function current<R extends TimeResource>(
  context: ActionContext,
  resource: R,
  { id, date }: Dated,
): Promise<Records[R]> {
  await context.read(resource, [monthOf(date)]);
  const record = context.view(resource).find(id);
  if (!record || record.deleted) throw new RuleError('changed_meanwhile');
  return record;
}

/** Stops whatever runs and starts a timer on `work`. */
export const startWork =
  (work: Work): Action =>
  async (context) => {
    const owner = { id: context.newId(), userId: context.user.id };
    return writesOf(
      'time-entries',
      startTimer(work, owner, await entriesAround(context, context.today), context.moment),
    );
  };

/** For a link that names a project. Without a task it takes the one last used there, else the first by name. */
export const startProject =
  (projectId: string, taskId?: string): Action =>
  async (context) => {
    const { read, today } = context;
    if (!(await read('projects')).some(({ id }) => id === projectId)) throw new RuleError('unknown_project');
    const tasks = (await read('tasks'))
      .filter((task) => task.projectId === projectId && (taskId ? task.id === taskId : task.active))
      .sort((a, b) => a.name.localeCompare(b.name));
    const months = tasks.length > 1 ? context.view('time-entries').shelves().reverse() : [];
    let task = tasks[0];
    for (const month of months) {
      const used = recentTaskIds(await read('time-entries', [month]), today);
      const [latest] = used.flatMap((id) => tasks.find((each) => each.id === id) ?? []);
      if (!latest) continue;
      task = latest;
      break;
    }
    if (!task) throw new RuleError(taskId ? 'unknown_task' : 'task_required');
    return startWork(workOn(task))(context);
  };

export const stopWork: Action = async (context) => {
  const stopped = stopAllTimers(await entriesAround(context), context.moment.now);
  if (stopped.length === 0) throw new RuleError('no_timer_running');
  return writesOf('time-entries', stopped);
};

export const continueWork =
  (seen: Dated): Action =>
  async (context) => {
    const entry = await current(context, 'time-entries', seen);
    const entries = await entriesAround(context, context.today);
    return writesOf('time-entries', continueEntry(entry, context.newId(), entries, context.moment));
  };

async function saved(context: ActionContext, entry: EntryDraft, change: EntryChange): Promise<EntryDraft> {
  const { timing, date = entry.date } = change;
  const day = timing && 'start' in timing ? dateAt({ ...context.moment, now: timing.start }) : date;
  return editEntry(entry, change, await entriesAround(context, date, day), context.moment);
}

export const addEntry =
  (work: Work, change: EntryChange): Action =>
  async (context) => {
    const blank = blankEntry(work, { id: context.newId(), userId: context.user.id, date: context.today });
    return writesOf('time-entries', [await saved(context, blank, change)]);
  };

export const changeEntry =
  (seen: Dated, change: EntryChange): Action =>
  async (context) =>
    writesOf('time-entries', [await saved(context, await current(context, 'time-entries', seen), change)]);

async function copied(context: ActionContext, originals: EntryDraft[], date: IsoDate): Promise<EntryDraft[]> {
  return copyEntries(originals, { date, newId: context.newId }, await entriesAround(context, date), context.moment);
}

export const copyEntry =
  (seen: Dated, date: IsoDate): Action =>
  async (context) =>
    writesOf('time-entries', await copied(context, [await current(context, 'time-entries', seen)], date));

export const copyDay =
  (from: IsoDate, date: IsoDate): Action =>
  async (context) => {
    const entries = (await entriesAround(context, from)).filter(
      (entry) => entry.date === from && (entry.seconds > 0 || isRunning(entry)),
    );
    return writesOf('time-entries', await copied(context, newestFirst(entries), date));
  };

export const deleteEntry =
  (seen: Dated): Action =>
  async (context) =>
    writesOf('time-entries', [{ ...(await current(context, 'time-entries', seen)), startedAt: null, deleted: true }]);

/** Gives a forgotten timer, or a stopped one under review, its real end. Without `end` it stays as it is. */
export const settleEntry =
  (seen: Dated, end?: number): Action =>
  async (context) => {
    const entry = await current(context, 'time-entries', seen);
    if (end === undefined) return writesOf('time-entries', [acceptEntry(entry)]);
    const entries = await entriesAround(context, ...eachDay(entry.date, addDays(entry.date, 2 * LONGEST_RUN_DAYS)));
    return writesOf('time-entries', endRunAt(entry, end, entries, context.moment));
  };

export const clockInFrom =
  (source: Presence['source']): Action =>
  ({ view, newId, user, moment }) =>
    writesOf('presence', [clockIn({ id: newId(), userId: user.id, source }, view('presence').pinned(), moment)]);

export const clockOutNow: Action = ({ view, moment }) =>
  writesOf('presence', clockOut(view('presence').pinned(), moment));

export const toggleClock =
  (source: Presence['source']): Action =>
  (context) =>
    (context.view('presence').pinned().some(isOpen) ? clockOutNow : clockInFrom(source))(context);

async function presencesFrom({ read, view }: ActionContext, date: IsoDate): Promise<Presence[]> {
  const months = monthsOf([date, addDays(date, 1), addDays(date, LONGEST_RUN_DAYS)]);
  return [...(await read('presence', months)), ...view('presence').pinned()];
}

/** Corrects the presence that was `seen`, or adds one. */
export const savePresence =
  (seen: Dated | null, change: PresenceChange): Action =>
  async (context) => {
    const { newId, user, today, moment } = context;
    const presence = seen
      ? await current(context, 'presence', seen)
      : blankPresence({ id: newId(), userId: user.id, date: today }, moment.zone);
    const presences = await presencesFrom(context, change.date ?? presence.date);
    return writesOf('presence', sparingOthers(editPresence(presence, change, presences, moment), presences, newId));
  };

export const deletePresence =
  (seen: Dated): Action =>
  async (context) =>
    writesOf('presence', [{ ...(await current(context, 'presence', seen)), deleted: true }]);

/** As `settleEntry`, for the clock. */
export const settlePresence =
  (seen: Dated, end?: number): Action =>
  async (context) => {
    const presence = await current(context, 'presence', seen);
    if (end === undefined) return writesOf('presence', [acceptPresence(presence)]);
    const parts = endPresenceAt(presence, end, context.moment);
    return writesOf('presence', sparingOthers(parts, await presencesFrom(context, presence.date), context.newId));
  };

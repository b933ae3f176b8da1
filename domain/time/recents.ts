import type { IsoDate } from '../dates';
import type { Project, Task, TimeEntry } from '../records';
import { msAt } from '../zone';
import type { Work } from './timer';

const descending = <T>(a: T, b: T): number => (a < b ? 1 : a > b ? -1 : 0);

function endedAt({ startedAt, date, endTime, lastRun, updatedAt }: TimeEntry, zone?: string): number {
  if (startedAt !== null) return Infinity;
  return zone && endTime ? msAt(date, endTime, zone) : Date.parse(lastRun?.to ?? updatedAt);
}

/** The latest day first, and within a day what was stopped or saved last. With `zone`, typed ends count too. */
export const newestFirst = (entries: readonly TimeEntry[], zone?: string): TimeEntry[] =>
  entries
    .map((entry) => ({ entry, at: endedAt(entry, zone) }))
    .sort(
      (a, b) => descending(a.entry.date, b.entry.date) || descending(a.at, b.at) || descending(a.entry.id, b.entry.id),
    )
    .map(({ entry }) => entry);

/** The ids of the tasks worked on up to `today`, the latest first. A task belongs to one project, so it names the pair. */
export const recentTaskIds = (entries: readonly TimeEntry[], today: IsoDate): string[] => [
  ...new Set(newestFirst(entries.filter(({ date, deleted }) => date <= today && !deleted)).map(({ taskId }) => taskId)),
];

export const workOn = (task: Task): Work => ({
  projectId: task.projectId,
  taskId: task.id,
  description: '',
  billable: task.billable,
});

/** A project and one of its tasks, as pickers offer them. */
export interface WorkChoice {
  project: Project;
  task: Task;
}

/** Every active task of an active project, in no order. */
export function workChoices(projects: readonly Project[], tasks: readonly Task[]): WorkChoice[] {
  const active = new Map(projects.filter((project) => project.active).map((project) => [project.id, project]));
  return tasks.flatMap((task) => {
    const project = active.get(task.projectId);
    return project && task.active ? [{ project, task }] : [];
  });
}

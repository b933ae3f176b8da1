import type { Instant, IsoDate } from '../dates';
import type { Project, Task, TimeEntry } from '../records';
import type { Work } from './timer';

const usedAt = (entry: TimeEntry): Instant => entry.startedAt ?? entry.lastRun?.from ?? entry.updatedAt;

const descending = (a: string, b: string): number => (a < b ? 1 : a > b ? -1 : 0);

/** The latest day first, and within a day what was started or saved last. */
export const newestFirst = (entries: readonly TimeEntry[]): TimeEntry[] =>
  [...entries].sort((a, b) => descending(a.date, b.date) || descending(usedAt(a), usedAt(b)) || descending(a.id, b.id));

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

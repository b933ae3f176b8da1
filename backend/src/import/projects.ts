import type { Project, Task } from '../../../domain';
import type { Database } from '../config/tables';
import type { Tx } from '../config/writeQueue';
import { readName, readTitle, readYesOrNo } from '../input/values';
import { addProject, addTask } from '../services/office/projects';
import { findAll } from '../services/records/find';
import type { Scope } from '../services/scope';
import { readRows, type Reading } from './rows';
import { column, readTable, type TableFormat } from './table';

/** Time is booked on tasks, so no project is left without one. */
export const FIRST_TASK = 'General';

const COLUMNS = {
  project: column('Project', 'name, project name, Projekt, Projektname'),
  customer: column('Customer', 'customer name, client, Kunde, Kundenname, Auftraggeber'),
  task: column('Task', 'task name, activity, Aufgabe, Tätigkeit, Leistung'),
  billable: column('Billable', 'abrechenbar, verrechenbar, fakturierbar'),
};

const FORMAT: TableFormat<keyof typeof COLUMNS> = { columns: COLUMNS, required: [['project']], mostRows: 2_000 };

export interface ProjectRow {
  project: string;
  customer: string;
  task: string;
  billable: boolean;
}

export const readProjects = (text: string): Reading<ProjectRow> =>
  readRows(readTable(text, FORMAT), FORMAT, (cell) => ({
    project: cell('project', readName),
    customer: cell('customer', readTitle),
    task: cell('task', readTitle),
    billable: cell('billable', readYesOrNo),
  }));

const keyOf = (...names: string[]): string => JSON.stringify(names).toLowerCase();

export interface PlannedRow extends ProjectRow {
  adds: 'project' | 'task' | 'nothing';
}

interface Plan {
  rows: PlannedRow[];
  /** The ids of the projects that exist, by name and customer. */
  projectIds: Map<string, string>;
}

/** What each row adds. Projects and tasks are matched by name, so a file can be imported again after it has grown. */
export async function planProjects(db: Database, workspace: Scope, rows: readonly ProjectRow[]): Promise<Plan> {
  const isKept = ({ deleted }: Project | Task): boolean => !deleted;
  const projects = (await findAll(db, workspace, 'projects')).filter(isKept);
  const tasks = (await findAll(db, workspace, 'tasks')).filter(isKept);
  const projectKeys = new Map(projects.map(({ id, name, customerName }) => [id, keyOf(name, customerName)]));
  const known = new Set([
    ...projectKeys.values(),
    ...tasks.map((task) => projectKeys.get(task.projectId) + keyOf(task.name)),
  ]);
  const withTasks = new Set(rows.filter(({ task }) => task).map((row) => keyOf(row.project, row.customer)));

  const planned = rows.map((row): PlannedRow => {
    const projectKey = keyOf(row.project, row.customer);
    const task = row.task || (known.has(projectKey) || withTasks.has(projectKey) ? '' : FIRST_TASK);
    const taskKey = projectKey + keyOf(task);
    const adds = known.has(projectKey) ? (task && !known.has(taskKey) ? 'task' : 'nothing') : 'project';
    known.add(projectKey).add(taskKey);
    return { ...row, task, adds };
  });
  return { rows: planned, projectIds: new Map([...projectKeys].map(([id, key]) => [key, id])) };
}

/** Returns how many projects and tasks were new. */
export async function importProjects(
  tx: Tx,
  workspace: Scope,
  rows: readonly ProjectRow[],
): Promise<{ projects: number; tasks: number }> {
  const { rows: planned, projectIds } = await planProjects(tx.db, workspace, rows);
  const added = { projects: 0, tasks: 0 };
  for (const { project, customer, task, billable, adds } of planned) {
    const key = keyOf(project, customer);
    if (adds === 'project') {
      projectIds.set(key, (await addProject(tx, workspace, { name: project, customerName: customer })).id);
      added.projects += 1;
    }
    if (adds !== 'nothing' && task) {
      await addTask(tx, workspace, { projectId: projectIds.get(key), name: task, billable });
      added.tasks += 1;
    }
  }
  return added;
}

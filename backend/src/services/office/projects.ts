import { nanoid } from 'nanoid';
import { parseOrRefuse, projectSchema, RuleError, taskSchema, type Project, type Task } from '../../../../domain';
import type { Database } from '../../config/tables';
import type { Tx } from '../../config/writeQueue';
import { getRecord } from '../records/find';
import { saveRecord } from '../records/save';
import type { Scope } from '../scope';
import { deletable, withChanges } from './changes';

export const projectChangesSchema = projectSchema.extend(deletable);
/** A task stays in its project, because entries name both. */
export const taskChangesSchema = taskSchema.omit({ projectId: true }).extend(deletable);

export async function checkProjectExists(db: Database, scope: Scope, projectId: string): Promise<void> {
  await getRecord(db, scope, 'projects', projectId, () => new RuleError('unknown_project', 'projectId'));
}

export function addProject(tx: Tx, workspace: Scope, input: unknown): Promise<Project> {
  const { workspaceId } = workspace;
  const project = { id: nanoid(), workspaceId, ...parseOrRefuse(projectSchema, input), deleted: false };
  return saveRecord(tx, workspace, 'projects', project);
}

export async function reviseProject(tx: Tx, workspace: Scope, id: string, changes: unknown): Promise<Project> {
  const stored = await getRecord(tx.db, workspace, 'projects', id);
  return saveRecord(tx, workspace, 'projects', withChanges(stored, projectChangesSchema, changes), stored);
}

export async function addTask(tx: Tx, workspace: Scope, input: unknown): Promise<Task> {
  const task = parseOrRefuse(taskSchema, input);
  await checkProjectExists(tx.db, workspace, task.projectId);
  return saveRecord(tx, workspace, 'tasks', { id: nanoid(), ...task, deleted: false });
}

export async function reviseTask(tx: Tx, workspace: Scope, id: string, changes: unknown): Promise<Task> {
  const stored = await getRecord(tx.db, workspace, 'tasks', id);
  return saveRecord(tx, workspace, 'tasks', withChanges(stored, taskChangesSchema, changes), stored);
}

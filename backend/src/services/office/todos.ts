import { nanoid } from 'nanoid';
import { idSchema, parseOrRefuse, todoSchema, type Todo } from '../../../../domain';
import type { Tx } from '../../config/writeQueue';
import { checkRecipient } from '../sync/policies';
import type { Scope } from '../scope';
import { writeRecord } from '../sync/writeRecord';

export const assignedTodoSchema = todoSchema
  .pick({ title: true, note: true, dueDate: true })
  .extend({ userId: idSchema });

export async function assignTodo(tx: Tx, workspace: Scope, input: unknown): Promise<Todo> {
  const { userId, ...todo } = parseOrRefuse(assignedTodoSchema, input);
  await checkRecipient(tx.db, workspace, userId, 'userId');
  return writeRecord(tx, { ...workspace, userId }, 'todos', { id: nanoid(), ...todo });
}

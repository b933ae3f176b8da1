import { toInstant } from '../dates';
import type { Draft, Todo } from '../records';

type TodoDraft = Draft<Todo>;

export type TodoFields = Pick<Todo, 'title' | 'dueDate' | 'note'>;

export const openTodo = (owner: Pick<Todo, 'id' | 'userId'>, fields: TodoFields): TodoDraft => ({
  ...owner,
  ...fields,
  done: false,
  completedAt: null,
  deleted: false,
});

export const withDone = (todo: TodoDraft, done: boolean, now: number): TodoDraft => ({
  ...todo,
  done,
  completedAt: done ? toInstant(now) : null,
});

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

const NEVER = '9999';

/** Open ones by due date, those without one last; then completed ones, the latest first. */
export const inTodoOrder = (a: TodoDraft, b: TodoDraft): number =>
  Number(a.done) - Number(b.done) ||
  compareText(b.completedAt ?? '', a.completedAt ?? '') ||
  compareText(a.dueDate ?? NEVER, b.dueDate ?? NEVER) ||
  compareText(a.title.toLowerCase(), b.title.toLowerCase());

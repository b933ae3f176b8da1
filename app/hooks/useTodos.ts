import { useCallback, useMemo } from 'react';
import { inTodoOrder, OPEN_TODOS_SHELF, type Todo } from '../../domain';
import { useScrolledRecords } from './useRecentRecords';
import { useRecords } from './useRecords';

export { addTodo, changeTodo, tickTodo } from '../services/inboxActions';

/** The open to-dos, and after them, if asked for, the completed ones as the list scrolls. */
export function useTodos(withCompleted: boolean): { todos: Todo[]; isLoading: boolean; loadMore: () => void } {
  const open = useRecords('todos', [OPEN_TODOS_SHELF]);
  const countRows = useCallback((read: readonly Todo[]) => (withCompleted ? read.length : Infinity), [withCompleted]);
  const { records, isLoading, loadMore } = useScrolledRecords('todos', countRows);
  const todos = useMemo(
    () => [...(open ?? []), ...records].filter((todo) => withCompleted || !todo.done).sort(inTodoOrder),
    [open, records, withCompleted],
  );
  return { todos, isLoading: isLoading || !open, loadMore: () => withCompleted && loadMore() };
}

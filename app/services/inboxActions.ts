import {
  isUnreadBy,
  openingMessage,
  openTodo,
  replyTo,
  RuleError,
  toInstant,
  withDone,
  writesOf,
  type Message,
  type Todo,
  type TodoFields,
} from '../../domain';
import type { Action, ActionContext } from './actions';

export const sendMessage =
  (toUserId: string, body: string): Action =>
  ({ newId, user, moment }) =>
    writesOf('messages', [openingMessage({ id: newId(), fromUserId: user.id, body }, toUserId, moment.now)]);

export const sendReply =
  (latest: Message, body: string): Action =>
  ({ newId, user, moment }) =>
    writesOf('messages', [replyTo(latest, { id: newId(), fromUserId: user.id, body }, moment.now)]);

export const markRead =
  (ids: readonly string[]): Action =>
  ({ view, user, moment }) => {
    const messages = view('messages');
    // One that the server refused would show as unread again, and be marked for ever.
    const unread = ids
      .flatMap((id) => messages.find(id) ?? [])
      .filter((message) => isUnreadBy(message, user.id) && messages.syncOf(message.id) === 'synced');
    return writesOf(
      'messages',
      unread.map((message) => ({ ...message, readAt: toInstant(moment.now) })),
    );
  };

function currentTodo({ view }: ActionContext, id: string): Todo {
  const todo = view('todos').find(id);
  if (!todo || todo.deleted) throw new RuleError('not_found');
  return todo;
}

export const addTodo =
  (fields: TodoFields): Action =>
  ({ newId, user }) =>
    writesOf('todos', [openTodo({ id: newId(), userId: user.id }, fields)]);

export const changeTodo =
  (id: string, change: Partial<TodoFields>): Action =>
  (context) =>
    writesOf('todos', [{ ...currentTodo(context, id), ...change }]);

export const tickTodo =
  (id: string, done: boolean): Action =>
  (context) =>
    writesOf('todos', [withDone(currentTodo(context, id), done, context.moment.now)]);

import { randomUUID } from 'node:crypto';

/** Sends a message as the web side would. */
export const write = (from, to, body, fields = {}) =>
  from.api.must('post', '/messages', { id: randomUUID(), toUserId: to.id, body, ...fields });

export const addTodo = (person, title, fields = {}) =>
  person.api.must('post', '/todos', { id: randomUUID(), title, ...fields });

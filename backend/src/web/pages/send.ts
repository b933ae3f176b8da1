import { nanoid } from 'nanoid';
import { readDate } from '../../input/dates';
import { InputError } from '../../input/InputError';
import { readName, required, unlessEmpty } from '../../input/values';
import { assignTodo } from '../../services/office/todos';
import { writeRecord } from '../../services/sync/writeRecord';
import { findByName } from '../../services/records/named';
import type { Page } from '../page';
import { button, buttons, form, type Choice } from '../view/form';
import { card, columns } from '../view/parts';

function readPerson(id: string): string {
  if (!id) throw new InputError('Choose a person.');
  return id;
}

export const sendPage: Page = {
  path: '/send',
  access: 'office',
  async show(visit) {
    const active = (await findByName(visit.backend.db, visit.scope, 'me')).filter(({ deleted }) => !deleted);
    const people: Choice[] = [
      ['', 'Choose…'],
      ...active.map(({ id, name, email }): Choice => [id, `${name} (${email})`]),
    ];
    const message = form(visit, { id: 'message' }, (f) => [
      f.select(
        'toUserId',
        'To',
        people.filter(([id]) => id !== visit.actor.userId),
      ),
      f.textarea('body', 'Message'),
      buttons(button('message', 'Send message')),
    ]);
    const todo = form(visit, { id: 'todo' }, (f) => [
      f.select('userId', 'For', people),
      f.input('title', 'Title', { required: true }),
      f.date('dueDate', 'Due date'),
      f.textarea('note', 'Note'),
      buttons(button('todo', 'Send to-do')),
    ]);
    return {
      title: 'Send',
      subtitle: 'Both appear in the person’s Inbox in the app. Replies come to your own Inbox there.',
      body: columns(card('A message', message), card('A to-do', todo), 'even'),
    };
  },
  actions: {
    async message({ backend, actor }, sent) {
      const message = { id: nanoid(), ...sent.read({ toUserId: readPerson, body: required }) };
      await backend.write((tx) => writeRecord(tx, actor, 'messages', message));
      return { notice: 'The message is sent.' };
    },
    async todo({ backend, scope }, sent) {
      const todo = sent.read({
        userId: readPerson,
        title: readName,
        dueDate: unlessEmpty(readDate, null),
        note: String,
      });
      await backend.write((tx) => assignTodo(tx, scope, todo));
      return { notice: 'The to-do is sent.' };
    },
  },
};

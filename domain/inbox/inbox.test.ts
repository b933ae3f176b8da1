import { inTodoOrder, openingMessage, openTodo, replyTo, summariseThreads, withDone } from './index';

const NOON = Date.parse('2027-03-01T12:00:00Z');
const letter = (id, fromUserId) => ({ id, fromUserId, body: ` ${id}\n` });

test('a reply goes to the other person and follows the thread, also from a slow clock', () => {
  const first = openingMessage(letter('a', 'them'), 'me', NOON);
  const reply = replyTo(first, letter('b', 'me'), NOON - 3_600_000);
  expect(reply).toMatchObject({ threadId: 'a', toUserId: 'them', body: 'b', sentAt: '2027-03-01T12:00:00.001Z' });
  expect(replyTo(reply, letter('c', 'me'), NOON).toUserId).toBe('them');
});

test('a thread shows its latest message, and is unread while any message to the user is', () => {
  const unread = openingMessage(letter('a', 'them'), 'me', NOON);
  const sent = openingMessage(letter('b', 'me'), 'them', NOON + 1);
  const reply = replyTo(unread, letter('c', 'me'), NOON + 2);
  expect(summariseThreads([sent, unread, reply], 'me')).toEqual([
    { latest: reply, hasUnread: true },
    { latest: sent, hasUnread: false },
  ]);
});

const todo = (title, dueDate) => openTodo({ id: title, userId: 'me' }, { title, dueDate, note: '' });

test('ticking sets completedAt, and unticking clears it', () => {
  const ticked = withDone(todo('a', null), true, NOON);
  expect(ticked).toMatchObject({ done: true, completedAt: '2027-03-01T12:00:00.000Z' });
  expect(withDone(ticked, false, NOON)).toEqual(todo('a', null));
});

test('to-dos run by due date, then undated, then completed with the latest first', () => {
  const ordered = [
    todo('z', '2027-02-01'),
    todo('a', '2027-03-01'),
    todo('B', '2027-03-01'),
    todo('undated', null),
    withDone(todo('later', '2027-05-01'), true, NOON + 1),
    withDone(todo('earlier', '2027-01-01'), true, NOON),
  ];
  expect([...ordered].reverse().sort(inTodoOrder)).toEqual(ordered);
});

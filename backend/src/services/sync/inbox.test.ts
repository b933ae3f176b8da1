import { at, refusal, setScene } from '../../../testing/scene';
import { newId } from '../../../testing/testServer';

const scene = setScene();
const message = (fields = {}) => ({ id: newId(), toUserId: scene.workspace.office.id, body: 'Hello', ...fields });
const edit = (api, stored, changes) =>
  api.post('/messages', { ...stored, updatedAt: undefined, changeId: newId(), ...changes });

test('a message is seen by its two people only, and its sender is the token', async () => {
  const sent = await scene.api.must('post', '/messages', message({ fromUserId: 'forged', readAt: at('10:00') }));
  expect(sent).toMatchObject({ fromUserId: scene.user.id, threadId: sent.id, sentAt: at('20:00'), readAt: null });
  for (const api of [scene.api, scene.office]) expect(await api.list('messages')).toEqual([sent]);
  const third = await scene.workspace.addUser({ role: 'office' });
  expect(await third.api.list('messages')).toEqual([]);
  expect(await edit(third.api, sent, {})).toMatchObject(refusal(404, 'not_found'));
});

test('once sent, only its recipient changes it, and only readAt', async () => {
  const sent = await scene.api.must('post', '/messages', message());
  for (const api of [scene.api, scene.office]) {
    for (const changes of [{ body: 'Other' }, { deleted: true }, { toUserId: scene.user.id }]) {
      expect(await edit(api, sent, changes)).toMatchObject(refusal(409, 'message_locked'));
    }
  }
  expect((await edit(scene.api, sent, { readAt: at('20:00') })).body).toEqual(sent);
  await edit(scene.office, sent, { readAt: at('20:00'), sentAt: at('01:00') });
  expect(await scene.api.list('messages')).toMatchObject([
    { readAt: at('20:00'), sentAt: sent.sentAt, fromUserId: scene.user.id },
  ]);
});

test('a message keeps its time unless that is in the future', async () => {
  const sentAt = async (time) =>
    (await scene.api.must('post', '/messages', message({ sentAt: at(time), updatedAt: at('18:00') }))).sentAt;
  expect([await sentAt('19:00'), await sentAt('23:00')]).toEqual([at('19:00'), at('20:00')]);
});

test('a recipient must be an active colleague', async () => {
  const left = await scene.workspace.addUser();
  await scene.office.must('put', `/office/users/${left.id}`, { deleted: true });
  for (const toUserId of ['nobody', left.id, (await scene.server.createWorkspace()).office.id]) {
    expect(await scene.api.post('/messages', message({ toUserId }))).toMatchObject(refusal(422, 'unknown_recipient'));
  }
});

test('a to-do has a completedAt exactly when it is done', async () => {
  const given = await scene.office.must('post', '/office/todos', {
    userId: scene.user.id,
    title: "Robert'); \0 <b>😀",
  });
  expect(await scene.api.list('todos')).toEqual([given]);
  const put = (changes) => scene.api.must('put', `/todos/${given.id}`, { title: given.title, ...changes });
  expect((await put({ done: true })).completedAt).toBe(at('20:00:00.001'));
  expect((await put({ done: true, completedAt: at('19:00') })).completedAt).toBe(at('19:00'));
  expect((await put({ done: false, completedAt: at('19:00') })).completedAt).toBeNull();
});

import { FIRST_CURSOR, RESOURCE_NAMES } from '../../../../domain';
import { entriesFor, seedPeople, seedRecords } from '../../../testing/bulk';
import { at, setScene, tally, times } from '../../../testing/scene';
import { createClient, newId } from '../../../testing/testServer';

const scene = setScene();
const pageAfter = (resource, cursor, limit = '') =>
  scene.api.must('get', `/${resource}?updatedSince=${cursor}&limit=${limit}`);

test.each([1_200, 402, 202, 201, 200])(
  'pages of %i lose nothing at their edges, though the clock stands still',
  async (limit) => {
    await seedRecords(
      scene.server.backend,
      scene.workspace.id,
      'time-entries',
      entriesFor([scene.user.id], scene.work, { perUser: 1_200 }),
    );
    const pages = [await pageAfter('time-entries', '', limit)];
    while (pages.at(-1).hasMore) pages.push(await pageAfter('time-entries', pages.at(-1).cursor, limit));
    expect(pages).toHaveLength(Math.ceil(1_200 / limit));
    const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
    expect([ids.length, new Set(ids).size]).toEqual([1_200, 1_200]);
  },
);

test("an old edit that arrives late is pulled, also after the server's clock went back", async () => {
  await scene.api.must('post', '/time-entries', scene.entry());
  const { cursor } = await pageAfter('time-entries', '');
  scene.now -= 60_000;
  const late = await scene.api.must(
    'post',
    '/time-entries',
    scene.entry({ updatedAt: at('08:00', '2026-01-01'), deleted: true }),
  );
  expect(await pageAfter('time-entries', cursor)).toEqual({ items: [late], cursor: late.storedAt, hasMore: false });
  expect(await pageAfter('time-entries', late.storedAt)).toEqual({ items: [], cursor: late.storedAt, hasMore: false });
});

test('a reader who pulls while messages go both ways misses none', async () => {
  const people = [scene.user, scene.workspace.office];
  const send = (index) =>
    people[index % 2].api.must('post', '/messages', { id: newId(), toUserId: people[(index + 1) % 2].id, body: 'Hi' });
  let sending = true;
  const sent = Promise.all(times(100, send)).finally(() => (sending = false));
  const pulled = [];
  for (let page = { cursor: '' }, isLast = false; !isLast; pulled.push(...page.items)) {
    const wasSending = sending;
    page = await pageAfter('messages', page.cursor, 7);
    isLast = !wasSending && !page.hasMore;
  }
  expect(pulled).toEqual((await sent).sort((a, b) => Date.parse(a.storedAt) - Date.parse(b.storedAt)));
});

test("/changes gives each resource's last cursor, as this user sees it", async () => {
  await scene.api.must('post', '/time-entries', scene.entry());
  await scene.office.must('post', '/messages', { id: newId(), toUserId: scene.user.id, body: 'Hi' });
  await scene.office.must('post', '/todos', { id: newId(), title: "The office's own" });
  await (await scene.server.createWorkspace()).addProject();
  const { cursors, serverTime } = await scene.api.must('get', '/changes');
  expect([serverTime, cursors.todos]).toEqual([at('20:00'), FIRST_CURSOR]);
  for (const resource of RESOURCE_NAMES) {
    const reply = await pageAfter(resource, '');
    expect(cursors[resource], resource).toBe(reply.cursor ?? reply.storedAt);
  }
});

test('colleagues are listed by id and name only', async () => {
  const colleagues = await scene.api.list('users');
  expect(colleagues.map(({ name }) => name)).toEqual(['Test Office', 'Test Person 1']);
  expect(Object.keys(colleagues[0]).sort()).toEqual(['deleted', 'id', 'name', 'storedAt', 'updatedAt', 'version']);
});

test('200 people clock in at once', async () => {
  const people = await seedPeople(scene.server.backend, scene.workspace.id, 200);
  const clockIn = (tokens) =>
    createClient(scene.server.url, tokens).post('/presence', { id: newId(), date: '2027-03-05', from: '09:00' });
  expect(tally(await Promise.all(people.map(clockIn)))).toEqual({ 200: 200 });
});

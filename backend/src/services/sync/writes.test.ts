import { at, refusal, setScene, tally, times } from '../../../testing/scene';
import { newId } from '../../../testing/testServer';

const scene = setScene();
const write = (entry) => scene.api.must('put', `/time-entries/${entry.id}`, entry);

test('a minimal record is completed, and its owner comes from the token', async () => {
  const stored = await write(scene.entry({ userId: scene.workspace.office.id, changeId: 'first', version: 'forged' }));
  expect(stored).toMatchObject({
    userId: scene.user.id,
    startedAt: null,
    deleted: false,
    updatedAt: at('20:00'),
    version: 'first',
  });
  for (const field of ['changeId', 'conflict', 'formerShelves']) expect(stored).not.toHaveProperty(field);
  expect(await scene.api.list('time-entries')).toEqual([stored]);
});

test('the later stamp wins, and a conflict is told only to those who ask', async () => {
  const entry = scene.entry();
  const first = await write({ ...entry, updatedAt: at('10:00') });
  const older = { ...entry, seconds: 60, updatedAt: at('09:00') };
  expect(await write(older)).toEqual(first);
  expect(await write({ ...older, baseVersion: null })).toEqual({ ...first, conflict: { outcome: 'lost' } });
  const later = await write({ ...entry, seconds: 120, updatedAt: at('11:00'), baseVersion: null });
  expect(later).toMatchObject({
    seconds: 120,
    updatedAt: at('11:00'),
    conflict: { outcome: 'replaced', other: first },
  });
});

test('a wrong clock neither wins nor loses for ever', async () => {
  const entry = scene.entry();
  const fromTheFuture = { ...entry, updatedAt: '2099-01-01T00:00:00Z' };
  const clamped = await write(fromTheFuture);
  expect(clamped.updatedAt).toBe(at('20:00'));
  const slow = await write({ ...entry, seconds: 60, updatedAt: '2001-01-01T00:00:00Z', baseVersion: clamped.version });
  expect(slow).toMatchObject({ seconds: 60, updatedAt: at('20:00:00.001') });
  expect(await write(fromTheFuture)).toEqual(slow);
});

test('a lost reply makes no duplicate, and the repeat is told the same conflict', async () => {
  const entry = scene.entry();
  const original = await write({ ...entry, updatedAt: at('09:00') });
  const change = { ...entry, seconds: 60, updatedAt: '2099-01-01T00:00:00Z', changeId: newId(), baseVersion: null };
  const replies = await Promise.all(times(10, () => write(change)));
  expect(replies[0].conflict).toEqual({ outcome: 'replaced', other: original });
  expect(replies).toEqual(times(10, () => replies[0]));
  const latest = await write({ ...entry, seconds: 120 });
  expect(await write(change)).toEqual({ ...latest, conflict: replies[0].conflict });
});

test('the same content without a changeId changes nothing', async () => {
  const entry = scene.entry();
  const stored = await write(entry);
  scene.now += 1_000;
  expect(await write(entry)).toEqual(stored);
});

test('a refusal stores nothing, spoils no write beside it, and is not remembered', async () => {
  const change = scene.entry({ seconds: 0, changeId: newId() });
  const replies = await Promise.all(
    [scene.entry(), change, scene.entry()].map((entry) => scene.api.post('/time-entries', entry)),
  );
  expect(replies).toMatchObject([{ status: 200 }, refusal(422, 'duration_not_positive', 'seconds'), { status: 200 }]);
  expect(await scene.api.list('time-entries')).toHaveLength(2);
  expect(await write({ ...change, seconds: 60 })).toMatchObject({ seconds: 60 });
});

test('a job that fails halfway leaves nothing, and its neighbours in the commit stand', async () => {
  const { write, db } = scene.server.backend;
  const ids = times(3, newId);
  const jobs = ids.map((id, index) =>
    write(async (tx) => {
      const add = () => tx.db.insertInto('workspaces').values({ id, name: 'x', is_demo: 0 }).execute();
      await add();
      if (index === 1) await add();
    }),
  );
  expect((await Promise.allSettled(jobs)).map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  const kept = await db.selectFrom('workspaces').select('id').where('id', 'in', ids).execute();
  expect(kept.map(({ id }) => id).sort()).toEqual([ids[0], ids[2]].sort());
});

test('of many edits at once, the latest stays', async () => {
  const entry = scene.entry();
  await Promise.all(
    times(20, (index) => ((index * 7) % 20) + 10).map((minute) =>
      write({ ...entry, seconds: minute, updatedAt: at(`10:${minute}`) }),
    ),
  );
  expect(await scene.api.list('time-entries')).toMatchObject([{ seconds: 29 }]);
});

test("someone else's id is unknown, to the office and to other workspaces too", async () => {
  const stored = await write(scene.entry());
  const strangers = [
    await scene.workspace.addUser(),
    scene.workspace.office,
    (await scene.server.createWorkspace()).office,
  ];
  for (const { api } of strangers) {
    expect(await api.post('/time-entries', { ...stored, seconds: 1 })).toMatchObject(refusal(404, 'not_found'));
    expect(await api.list('time-entries')).toEqual([]);
  }
  expect(await scene.api.list('time-entries')).toEqual([stored]);
});

test('a path and a body that disagree on the id are refused', async () => {
  expect(await scene.api.put('/time-entries/other', scene.entry())).toMatchObject(refusal(400, 'malformed', 'id'));
  expect((await scene.api.put('/todos/from-path', { title: 'x' })).body.id).toBe('from-path');
});

test('an entry that moves to another month names the shelves it left', async () => {
  const entry = scene.entry();
  await write({ ...entry, date: '2027-01-31' });
  expect((await write({ ...entry, date: '2027-02-01' })).formerShelves).toEqual(['2027-01']);
  expect((await write({ ...entry, date: '2027-03-01' })).formerShelves).toEqual(['2027-01', '2027-02']);
  expect((await write({ ...entry, date: '2027-01-30' })).formerShelves).toEqual(['2027-02', '2027-03']);
  expect(await scene.api.list('time-entries')).toHaveLength(1);
});

test('a day holds 24 hours, however many writes race for them', async () => {
  const replies = await Promise.all(
    times(12, () => scene.api.post('/time-entries', scene.entry({ seconds: 4 * 3_600 }))),
  );
  expect(tally(replies)).toEqual({ 200: 6, 422: 6 });
  await write({ ...replies.find(({ status }) => status === 200).body, deleted: true, updatedAt: undefined });
  expect(await scene.api.post('/time-entries', scene.entry({ seconds: 4 * 3_600 + 60 }))).toMatchObject(
    refusal(422, 'day_too_long'),
  );
  await write(scene.entry({ seconds: 4 * 3_600 }));
});

test('project and task must belong together and to the workspace', async () => {
  const post = (work) => scene.api.post('/time-entries', scene.entry(work));
  const foreign = await (await scene.server.createWorkspace()).addProject();
  const sibling = await scene.workspace.addProject();
  expect(await post(foreign.work)).toMatchObject(refusal(422, 'unknown_project', 'projectId'));
  expect(await post({ taskId: sibling.task.id })).toMatchObject(refusal(422, 'unknown_task', 'taskId'));
});

test('"a year ahead" allows for the zone where it is already tomorrow', async () => {
  await write(scene.entry({ date: '2028-03-06' }));
  expect(await scene.api.post('/time-entries', scene.entry({ date: '2028-03-07' }))).toMatchObject(
    refusal(422, 'date_too_far'),
  );
});

import { once } from 'node:events';
import { copyFileSync, mkdirSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { sql } from 'kysely';
import { withBackend } from './src/config/backend';
import { setUpCommand } from './testing/command';
import { onPostgres } from './testing/database';
import { uploadedReceipt } from './testing/images';
import { tally, times } from './testing/scene';
import { createClient, newId, signIn, TEST_PASSWORD } from './testing/testServer';

const tth = setUpCommand();
const todo = () => ({ id: newId(), title: 'Call back' });

test('an empty server creates no account and says what to do', async () => {
  const server = await tth.serve();
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:[1-9]/);
  const api = createClient(server.url);
  expect((await api.get('/health')).status).toBe(200);
  const demo = { workspaceId: 'demo', email: 'office@demo.example', password: 'demo-password' };
  expect((await api.post('/auth/login', demo)).status).toBe(401);
  expect(server.output()).toContain('tth workspace create');
  expect(server.output()).not.toContain(demo.password);
});

test('workspace create names its faults, and the demo stays out of a real database', async () => {
  const failure = (text) => ({ code: 1, output: expect.stringContaining(text) });
  expect(await tth.createWorkspace({ TTH_PASSWORD: '' })).toEqual(failure('TTH_PASSWORD'));
  expect(await tth.createWorkspace({ TTH_PASSWORD: 'short' })).toEqual(failure('at least 8'));
  expect((await tth.createWorkspace()).code).toBe(0);
  expect(await tth.createWorkspace()).toEqual(failure('exists already'));
  expect(await tth.run(['serve', '--port', '0', '--demo'])).toEqual(failure('real workspace'));
});

test('password reset works beside a running server and ends the sign-ins', async () => {
  const { server, api } = await tth.serveWorkspace();
  const reset = (email) => tth.run(['password', 'reset', 'ACME', email], { TTH_PASSWORD: 'another-password' });
  expect(await reset('nobody@test.example')).toEqual({ code: 1, output: expect.stringContaining('nobody@') });
  expect((await reset(tth.credentials.email)).code).toBe(0);
  expect((await api.get('/me')).status).toBe(401);
  await signIn(server.url, { ...tth.credentials, password: 'another-password' });
});

test('every acknowledged write and the sign-in survive kill -9', async () => {
  const { server, user, api } = await tth.serveWorkspace();
  const acknowledged = [];
  async function writeUntilKilled() {
    for (;;) {
      acknowledged.push((await api.must('post', '/todos', todo())).id);
      if (acknowledged.length === 150) await server.stop('SIGKILL');
    }
  }
  await Promise.allSettled(times(8, writeUntilKilled));
  expect(acknowledged.length).toBeGreaterThanOrEqual(150);
  const stored = await createClient((await tth.serve()).url, user.tokens).list('todos');
  expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
});

test('SIGTERM lets a request under way finish, then ends with code 0', async () => {
  const { server, user } = await tth.serveWorkspace();
  const headers = {
    Authorization: `Bearer ${user.tokens.accessToken}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const slow = request(`${server.url}/todos`, { method: 'POST', headers });
  await once(slow, 'continue');
  const ended = server.stop('SIGTERM');
  await expect
    .poll(
      () =>
        fetch(`${server.url}/health`).then(
          () => 'open',
          () => 'closed',
        ),
      { timeout: 5_000 },
    )
    .toBe('closed');
  const [response] = await once(slow.end(JSON.stringify(todo())), 'response');
  expect(response.resume().statusCode).toBe(200);
  const { code, output } = await ended;
  expect(code).toBe(0);
  for (const secret of [TEST_PASSWORD, user.tokens.accessToken]) expect(output).not.toContain(secret);
});

test('a database from a newer version is refused', async () => {
  await withBackend(tth.storage, ({ db }) =>
    sql`insert into kysely_migration values ('999_later', '2999-01-01')`.execute(db),
  );
  expect(await tth.run(['serve', '--port', '0'])).toEqual({
    code: 1,
    output: expect.stringContaining('newer version'),
  });
});

test.skipIf(onPostgres)('a backup of a running server restores its records, images and sign-ins', async () => {
  const { user, api } = await tth.serveWorkspace();
  const receipt = await uploadedReceipt(api, 'receipt');
  const backup = join(tth.data, 'backup.sqlite');
  expect((await tth.run(['backup', backup])).code).toBe(0);
  expect(statSync(backup).mode & 0o077).toBe(0);
  expect(await tth.run(['backup', backup])).toEqual({ code: 1, output: expect.stringContaining('exists already') });

  const restored = join(tth.data, 'restored');
  mkdirSync(restored);
  copyFileSync(backup, join(restored, 'tth.sqlite'));
  const again = createClient((await tth.serve(['--data', restored])).url, user.tokens);
  expect(await again.list('receipts')).toEqual([receipt]);
  const path = '/receipts/receipt/image';
  expect((await again.download(path)).body).toEqual((await api.download(path)).body);
});

test('backup says what to do where there is no SQLite database', async () => {
  const { code, output } = await tth.run(['backup', join(tth.data, 'backup.sqlite')]);
  expect(code).toBe(1);
  expect(output).toContain(onPostgres ? 'pg_dump' : '--data');
});

test('two processes on one database keep the sync rules and the sign-in limit', async () => {
  const { server, workspace, user } = await tth.serveWorkspace();
  const second = await tth.serve();
  const clients = [server.url, second.url].map((url) => createClient(url, user.tokens));
  const inTurns = (count, send) => Promise.all(times(count, (index) => send(clients[index % 2], index)));
  const { work } = await workspace.addProject();
  const entry = (fields) => ({ id: newId(), ...work, date: '2020-03-05', seconds: 0, ...fields });

  const pulled = new Set();
  let cursor = '';
  let writing = true;
  const writes = inTurns(200, (api) => api.must('post', '/todos', todo())).finally(() => (writing = false));
  for (let isLast = false, turn = 0; !isLast; turn += 1) {
    isLast = !writing;
    const page = await clients[turn % 2].must('get', `/todos?updatedSince=${cursor}`);
    for (const { id } of page.items) pulled.add(id);
    cursor = page.cursor;
  }
  expect(new Set((await writes).map(({ storedAt }) => storedAt)).size).toBe(200);
  expect(pulled.size).toBe(200);

  const startedAt = (minute) => `2020-03-05T09:${10 + minute}:00Z`;
  await inTurns(12, (api, minute) => api.must('post', '/time-entries', entry({ startedAt: startedAt(minute) })));
  expect((await clients[0].list('time-entries')).filter((each) => each.startedAt)).toHaveLength(1);

  const long = await inTurns(8, (api) => api.post('/time-entries', entry({ date: '2020-03-06', seconds: 36_000 })));
  expect(tally(long)).toEqual({ 200: 2, 422: 6 });
  const week = { type: 'holiday', startDate: '2020-03-09', endDate: '2020-03-13' };
  expect(tally(await inTurns(8, (api) => api.post('/absences', { id: newId(), ...week })))).toEqual({ 200: 1, 409: 7 });
  const repeated = { ...todo(), changeId: 'once' };
  expect(
    new Set((await inTurns(8, (api) => api.must('post', '/todos', repeated))).map(({ storedAt }) => storedAt)).size,
  ).toBe(1);

  const strangers = [server.url, second.url].map((url) => createClient(url));
  const guesses = times(24, (index) =>
    strangers[index % 2].post('/auth/login', { ...tth.credentials, password: 'wrong' }),
  );
  expect(tally(await Promise.all(guesses))).toEqual({ 401: 10, 429: 14 });
});

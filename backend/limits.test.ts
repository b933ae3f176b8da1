import { readFileSync } from 'node:fs';
import { LIMITS } from '../domain';
import { withBackend } from './src/config/backend';
import { seedRecords } from './testing/bulk';
import { setUpCommand } from './testing/command';
import { blank } from './testing/images';
import { refusal, tally, times } from './testing/scene';
import { newId } from './testing/testServer';

const tth = setUpCommand();
const CAP_MB = 512;
let scene;

beforeEach(async () => {
  scene = await tth.serveWorkspace({ NODE_OPTIONS: `--max-old-space-size=${CAP_MB / 2}` });
});

// Node's own cap covers only its heap, so the peak of the whole process is read as well, where the system tells it.
afterEach(async () => {
  expect((await scene.api.get('/health')).status).toBe(200);
  if (process.platform !== 'linux') return;
  const status = readFileSync(`/proc/${scene.server.child.pid}/status`, 'utf8');
  expect(Number(/VmHWM:\s+(\d+)/.exec(status)[1]) / 1024).toBeLessThan(CAP_MB);
});

test('texts, bodies, absences and pages, at each limit and past it', async () => {
  const { api, workspace, user } = scene;
  const { work } = await workspace.addProject();
  const absence = (endDate) => ({ type: 'other', startDate: '2020-01-01', endDate });
  const fields = [
    ['todos', { title: 'x' }, 'title', LIMITS.titleLength],
    ['receipts', { currency: 'EUR' }, 'title', LIMITS.titleLength],
    ['todos', { title: 'x' }, 'note', LIMITS.textLength],
    ['messages', { toUserId: user.id }, 'body', LIMITS.textLength],
    ['time-entries', { ...work, date: '2020-01-01', seconds: 60 }, 'description', LIMITS.textLength],
    ['absences', absence('2022-01-01'), 'comment', LIMITS.textLength],
  ];
  for (const [resource, record, field, limit] of fields) {
    const send = (length) => api.post(`/${resource}`, { id: newId(), ...record, [field]: 'ü'.repeat(length) });
    for (const over of [limit + 1, limit * 10]) expect(await send(over)).toMatchObject(refusal(400, 'too_long', field));
    expect((await send(limit)).body[field]).toHaveLength(limit);
  }
  for (const endDate of ['2022-01-02', '2999-12-31']) {
    expect(await api.post('/absences', { id: newId(), ...absence(endDate) })).toMatchObject(
      refusal(422, 'absence_too_long'),
    );
  }

  const json = { 'Content-Type': 'application/json' };
  const padded = (bytes) => api.request('post', '/todos', Buffer.from('{"id":"a","title":"a"}'.padEnd(bytes)), json);
  expect((await padded(LIMITS.jsonBodyBytes)).status).toBe(200);
  for (const bytes of [LIMITS.jsonBodyBytes + 1, 50e6])
    expect(await padded(bytes)).toMatchObject(refusal(413, 'body_too_large'));
  for (const limit of [LIMITS.pageRecords + 1, 1e12, 0]) {
    expect(await api.get(`/todos?limit=${limit}`)).toMatchObject(refusal(400, 'malformed', 'limit'));
  }
});

test('a page holds 5,000 ordinary records, and fewer that are full of text', async () => {
  const { api, user } = scene;
  const todos = (count, note) =>
    times(count, () => ({ id: newId(), userId: user.id, title: 'x', note, deleted: false }));
  await withBackend(tth.storage, async (backend) => {
    await seedRecords(backend, 'acme', 'todos', todos(LIMITS.pageRecords, ''));
    await seedRecords(backend, 'acme', 'todos', todos(1_000, '\u0001'.repeat(LIMITS.textLength)));
  });
  const first = await api.must('get', `/todos?limit=${LIMITS.pageRecords}`);
  expect([first.items.length, first.hasMore]).toEqual([LIMITS.pageRecords, true]);
  for (const page of await Promise.all(times(8, () => api.must('get', `/todos?updatedSince=${first.cursor}`)))) {
    expect(page.items.length).toBeLessThan(1_000);
    expect(page.hasMore).toBe(true);
  }
});

async function upload(image) {
  const id = newId();
  await scene.api.must('post', '/receipts', { id, currency: 'EUR' });
  return scene.api.upload(id, image);
}

test('images of 20 MB, many at once, and larger ones', async () => {
  const photo = await blank().jpeg().toBuffer();
  const ofBytes = (bytes) => Buffer.concat([photo], bytes);
  const largest = ofBytes(LIMITS.imageBytes);
  expect(tally(await Promise.all(times(8, () => upload(largest))))).toEqual({ 200: 8 });
  for (const bytes of [LIMITS.imageBytes + 1, 5 * LIMITS.imageBytes]) {
    expect(await upload(ofBytes(bytes))).toMatchObject(refusal(413, 'image_too_large'));
  }
});

test('images of 50 megapixels, also in the forms that decode as a whole, and larger ones', async () => {
  const largest = () => blank(8_000, 6_250);
  const images = await Promise.all([
    largest().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    largest().jpeg({ progressive: true }).toBuffer(),
    largest().png({ progressive: true, compressionLevel: 1 }).toBuffer(),
  ]);
  expect(tally(await Promise.all(images.map(upload)))).toEqual({ 200: 3 });

  const tooLarge = await blank(8_000, 6_251).jpeg().toBuffer();
  expect(await upload(tooLarge)).toMatchObject(refusal(413, 'image_too_large'));
  const strip = await blank(1_000_000, 1).png().toBuffer();
  expect(await upload(strip)).toMatchObject(refusal(413, 'image_refused_size'));
  // The frame header is changed to claim 60,000 × 60,000 pixels.
  const claimsMore = await blank().jpeg().toBuffer();
  claimsMore.writeUInt32BE(0xea60_ea60, claimsMore.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  expect(await upload(claimsMore)).toMatchObject(refusal(413, 'image_too_large'));
});

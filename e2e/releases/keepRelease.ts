// Keeps a server database and a phone's storage as this version writes them, for later versions to open.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { submitRequest } from '../../app/services/absenceActions';
import { perform, type Action } from '../../app/services/actions';
import { addTodo, sendMessage } from '../../app/services/inboxActions';
import { TestPhone } from '../../app/services/testing/testPhone';
import { changeEntry, clockInFrom, clockOutNow, startWork, stopWork } from '../../app/services/timeActions';
import { saveReceipt } from '../../app/services/uploads/receiptActions';
import { entriesFor, seedRecords } from '../../backend/testing/bulk';
import { startTestServer } from '../../backend/testing/testServer';
import { RESOURCE_NAMES, withoutStamps } from '../../domain';
import { version } from '../../package.json';
import { FIXTURES, networkTo, onTheDay, SERVER } from './fixture';

const LEAVE = {
  type: 'holiday',
  startDate: '2027-06-07',
  endDate: '2027-06-08',
  halfDayStart: false,
  halfDayEnd: true,
  comment: '',
} as const;
const LISTED = RESOURCE_NAMES.filter((resource) => resource !== 'me');
const offline = () => Promise.reject(new Error('Offline'));

async function keepRelease(folder: string) {
  mkdirSync(folder);
  let now = onTheDay('08:00');
  const server = await startTestServer({ now: () => now, storage: { sqlitePath: join(folder, 'server.sqlite') } });
  const { office, ...workspace } = await server.createWorkspace('release');
  const user = await workspace.addUser({ contracts: [{ from: '2027-01-01', hoursByWeekday: [8, 8, 8, 8, 6, 0, 0] }] });
  const work = { ...(await workspace.addProject()).work, billable: true };
  await office.api.must('post', '/office/public-holidays', {
    date: '2027-12-24',
    name: 'Christmas Eve',
    halfDay: true,
  });
  await office.api.must('put', '/office/holiday-account', { userId: user.id, year: 2027, entitlementDays: 28 });
  await seedRecords(
    server.backend,
    workspace.id,
    'time-entries',
    entriesFor([user.id], work, { perUser: 3, perDay: 1, lastDay: '2027-02-01' }),
  );

  const phone = Object.assign(new TestPhone(), { now: () => now, network: networkTo(server.url) });
  await phone.sessions.signIn(user.credentials, SERVER);
  const { session } = phone;
  const act = (action: Action) => perform(session, action).then(() => session.flush());
  const image = new Uint8Array(
    await sharp({ create: { width: 40, height: 60, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer(),
  );
  const scan = (id: string) =>
    saveReceipt(session, {
      id,
      isNew: true,
      image,
      fields: { title: 'Taxi', date: '2027-03-01', amount: '23.40', currency: 'EUR' },
    });
  await session.flush();
  await scan('uploaded');
  await act(clockInFrom('app'));
  await act(sendMessage(office.id, 'Grüße 👋'));
  await act(addTodo({ title: 'Book the hotel', note: '', dueDate: '2027-03-05' }));

  // Writes that the phone has not seen leave it with a conflict and a refusal.
  const [entry] = await user.api.list('time-entries');
  await user.api.must('put', `/time-entries/${entry.id}`, {
    ...withoutStamps(entry),
    description: 'Edited on the web',
  });
  await user.api.must('post', '/absences', { ...LEAVE, id: 'from-the-web' });
  now = onTheDay('11:00');
  phone.network = offline;
  await act(changeEntry(entry, { description: 'Edited on the phone' }));
  await act(submitRequest(LEAVE));
  phone.network = networkTo(server.url);
  await session.flush();

  phone.network = offline;
  await act(startWork({ ...work, description: 'Unsent' }));
  now = onTheDay('12:00');
  await act(stopWork);
  await scan('unsent');
  await act(clockOutNow);

  const byResource = async (read) =>
    Object.fromEntries(await Promise.all(LISTED.map(async (name) => [name, await read(name)])));
  const kept = {
    credentials: user.credentials,
    disk: Object.fromEntries(Object.entries(phone.disk).map(([name, values]) => [name, [...values]])),
    images: [...phone.images].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
    onServer: await byResource(user.api.list),
    onPhone: await byResource(async (resource) => {
      await session.store.load(resource, 'every');
      return session.store
        .view(resource)
        .read('every')
        .sort((a, b) => a.id.localeCompare(b.id));
    }),
  };
  writeFileSync(join(folder, 'phone.json'), JSON.stringify(kept, null, 1));
  await server.close();
}

void keepRelease(join(FIXTURES, version));

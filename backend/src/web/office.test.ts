import { parse } from 'csv-parse/sync';
import { newId, startTestServer } from '../../testing/testServer';
import { uploadReceipt, visitAs } from './testing/visitor';

const server = await startTestServer({ now: () => Date.parse('2027-03-10T12:00:00Z') });
afterAll(server.close);

let company, office, person;
beforeEach(async () => {
  company = await server.createWorkspace();
  office = await visitAs(server.url, company.office);
  person = await company.addUser();
});

const inApp = (resource) => person.api.list(resource);
const create = (resource, fields) => person.api.must('post', `/${resource}`, { id: newId(), ...fields });

test('projects and tasks are added, renamed and archived', async () => {
  const fields = { name: 'Site', customerName: 'Test Customer', task: 'Design', billable: 'on' };
  await office.send('/web/projects', 'add', fields);
  expect((await office.send('/web/projects', 'add', { ...fields, task: 'Other' })).fault('name')).toContain('already');
  const [[project], [task]] = [await inApp('projects'), await inApp('tasks')];
  const path = `/web/projects/${project.id}`;
  await office.send(path, 'save', { name: 'Shop', customerName: '' });
  await office.send(path, 'archive');
  await office.send(path, 'saveTask', { id: task.id, task: 'Layout' });
  await office.send(path, 'archiveTask', { id: task.id });
  await office.send(path, 'addTask', { task: 'Travel', billable: 'on' });
  expect(await inApp('projects')).toMatchObject([{ name: 'Shop', customerName: '', active: false }]);
  expect(await inApp('tasks')).toMatchObject([
    { name: 'Layout', billable: false, active: false },
    { name: 'Travel', billable: true, active: true },
  ]);
});

test('importing projects adds only what is missing', async () => {
  await company.addProject('Site', 'Design');
  const file = new Blob([
    'Projekt;Kunde;Aufgabe;Abrechenbar\nsite;Test Customer;design;ja\nSite;Test Customer;Build;x\nInternal;;;\n',
  ]);
  const preview = await office.send('/web/projects/import', 'preview', { file });
  expect(preview.text).toMatch(/Exists already.*New task.*Internal General no New project/);
  const confirm = () => office.send('/web/projects/import', 'confirm', { contents: preview.value('contents') });
  expect((await confirm()).text).toContain('Imported 1 project and 2 tasks.');
  expect((await confirm()).text).toContain('Imported 0 projects and 0 tasks.');
  expect((await inApp('tasks')).map(({ name, billable }) => [name, billable])).toEqual([
    ['Design', true],
    ['Build', true],
    ['General', false],
  ]);
});

test("a region's holidays are filled in, then edited", async () => {
  const path = '/web/holidays?year=2027';
  expect((await office.send(path, 'fill', { place: 'DE/BY' })).text).toMatch(/Wed 6 Jan 2027.*CC BY-SA/);
  const [newYear, epiphany] = await inApp('public-holidays');
  await office.send(path, 'remove', { id: newYear.id });
  await office.send(path, 'save', { id: epiphany.id, date: '2027-01-07', name: 'Moved' });
  await office.send(path, 'add', { date: '24.12.2027', name: 'Christmas Eve', halfDay: 'on' });
  expect((await inApp('public-holidays')).slice(-3)).toMatchObject([
    { date: '2027-01-01', deleted: true },
    { date: '2027-01-07', name: 'Moved' },
    { date: '2027-12-24', halfDay: true },
  ]);
});

test('an absence is approved, taken back and declined, but not once it has changed', async () => {
  const sent = { type: 'holiday', startDate: '2027-04-05', endDate: '2027-04-09' };
  const { id, version } = await create('absences', sent);
  expect((await office.get('/web/absences')).text).toMatch(/Test Person 1.*5 days.*Leaves 20 days of 2027/);
  await person.api.must('put', `/absences/${id}`, { id, ...sent, endDate: '2027-04-16' });
  expect((await office.send('/web/absences', 'approve', { id, version })).text).toMatch(/has changed.*10 days/);
  for (const [path, action, status] of [
    ['/web/absences', 'approve', 'approved'],
    ['/web/absences?state=decided', 'reopen', 'pending'],
    ['/web/absences', 'decline', 'declined'],
  ]) {
    const page = await office.get(path);
    await office.send(path, action, { id: page.value('id'), version: page.value('version') });
    expect(await inApp('absences')).toMatchObject([{ status }]);
  }
});

test('a message and a to-do reach their person', async () => {
  const unaddressed = await office.send('/web/send', 'message', { body: 'Please call' });
  expect([unaddressed.fault('toUserId'), unaddressed.text]).toEqual([
    'Choose a person.',
    expect.stringContaining('Please call'),
  ]);
  await office.send('/web/send', 'message', { toUserId: person.id, body: 'Please call' });
  await office.send('/web/send', 'todo', { userId: person.id, title: 'Hand in hours', dueDate: '31 März 2027' });
  expect(await inApp('messages')).toMatchObject([{ body: 'Please call', fromUserId: company.office.id }]);
  expect(await inApp('todos')).toMatchObject([{ title: 'Hand in hours', dueDate: '2027-03-31', done: false }]);
});

describe('downloads', () => {
  async function download(action, style = 'commas') {
    const { markup, headers } = await office.send('/web/downloads', action, {
      first: '2027-03-01',
      last: '2027-03-02',
      style,
    });
    expect(headers.get('content-disposition')).toMatch(/^attachment; filename=.*-2027-03-01-to-2027-03-02.csv$/);
    expect(markup.lastIndexOf('\ufeff')).toBe(0);
    return parse(markup, { bom: true, columns: true, delimiter: style === 'commas' ? ',' : ';' });
  }

  test("time entries hold the period's undeleted ones, with text kept as text", async () => {
    const { work } = await company.addProject();
    for (const date of ['2027-03-03', '2027-03-02', '2027-02-28'])
      await create('time-entries', { ...work, date, seconds: 3_620 });
    await create('time-entries', { ...work, date: '2027-03-01', seconds: 5_400, description: '=1+1;"x"' });
    await create('time-entries', { ...work, date: '2027-03-01', seconds: 60, deleted: true });
    expect(await download('entries', 'semicolons')).toMatchObject([
      { Date: '2027-03-01', Person: 'Test Person 1', Task: 'Test Task', Hours: '1,5000', Description: `'=1+1;"x"` },
      { Date: '2027-03-02', Project: 'Test Project', Duration: '1:00', Seconds: '3620' },
    ]);
  });

  test('overlapping presences count once', async () => {
    await create('presence', { date: '2027-03-01', from: '11:00', to: '14:00' });
    await create('presence', { date: '2027-03-01', from: '08:00', to: '12:00' });
    expect(await download('presences')).toMatchObject([
      { From: '08:00', Duration: '4:00' },
      { To: '14:00', Duration: '2:00' },
    ]);
  });

  test('receipts are the submitted ones', async () => {
    await uploadReceipt(person, { date: '2027-03-01' });
    const { id, path } = await uploadReceipt(person, { date: '2027-03-02', amount: '-5.10' });
    await company.office.api.must('post', `/office/receipts/${id}/submit`);
    expect(await download('receipts')).toMatchObject([
      { Date: '2027-03-02', Amount: '-5.10', Currency: 'EUR', Page: path },
    ]);
  });

  test('a period that ends before it starts is refused', async () => {
    const page = await office.send('/web/downloads', 'entries', {
      form: 'download',
      first: '2027-03-02',
      last: '2027-03-01',
    });
    expect(page.fault('last')).toContain('must not be before');
  });
});

test('the overview counts active people, and the lists name whose request or receipt it is', async () => {
  await company.office.api.must('put', `/office/users/${(await company.addUser()).id}`, { deleted: true });
  await create('absences', { type: 'holiday', startDate: '2027-05-03', endDate: '2027-05-07' });
  await uploadReceipt(person);
  expect((await office.get('/web/')).text).toContain('People 2 people');
  for (const path of ['/web/absences', '/web/receipts'])
    expect((await office.get(path)).text).toContain(person.user.name);
});

import { holidayYear, targetPlan, targetSeconds, monthPeriod, workCalendar } from '../../../domain';
import { signIn, startTestServer } from '../../testing/testServer';
import { visitAs } from './testing/visitor';

const server = await startTestServer({ now: () => Date.parse('2027-03-10T12:00:00Z') });
afterAll(server.close);

let company, office;
beforeEach(async () => {
  company = await server.createWorkspace();
  office = await visitAs(server.url, company.office);
});

const NEW_PERSON = {
  name: 'New Person',
  email: 'New@Test.example',
  startDate: '1.3.2027',
  weeklyHours: '38:30',
  holidayDays: '27,5',
};
const passwordsOn = ({ markup }) => [...markup.matchAll(/<code>(.*?)<\/code>/g)].map(([, password]) => password);
const signInAs = (email, password) => signIn(server.url, { workspaceId: company.id, email, password });
const recordOf = (person) => person.api.must('get', '/me');
const headCount = async () => (await company.office.api.list('users')).length;
const hoursIn = (month, user) => targetSeconds(monthPeriod(month), targetPlan(workCalendar(user, []), [])) / 3600;

test('a new person gets a contract from their start date and a password that works', async () => {
  const [password] = passwordsOn(await office.send('/web/people', 'add', NEW_PERSON));
  const { user } = await signInAs('new@test.example', password);
  expect(user).toMatchObject({ weeklyTargetHours: 38.5, holidayEntitlementDays: 27.5, role: 'employee' });
  expect(user.contracts).toEqual([{ from: '2027-03-01', hoursByWeekday: [7.7, 7.7, 7.7, 7.7, 7.7, 0, 0] }]);
});

test('a double click adds one person, and both replies show the password', async () => {
  const replies = await Promise.all(
    [1, 2].map(() => office.send('/web/people', 'add', { ...NEW_PERSON, showing: 'same' })),
  );
  expect(passwordsOn(replies[0])).toHaveLength(1);
  expect(passwordsOn(replies[1])).toEqual(passwordsOn(replies[0]));
  expect(await headCount()).toBe(2);
});

test('every fault of a new person stands at its field', async () => {
  const page = await office.send('/web/people', 'add', {
    ...NEW_PERSON,
    startDate: '',
    weeklyHours: 'lots',
    password: 'short',
  });
  expect(page.fault('startDate')).toBe('Enter a date.');
  expect(page.fault('weeklyHours')).toContain('"lots" is not a number of hours');
  expect(page.fault('password')).toContain('at least 8');
  expect(page.value('name')).toBe('New Person');
  const taken = await office.send('/web/people', 'add', { ...NEW_PERSON, email: 'office@test.example' });
  expect(taken.fault('email')).toContain('exists already');
  expect(await headCount()).toBe(1);
});

test('new hours leave the past alone, also without an earlier contract, and a mistake can be taken out', async () => {
  const person = await company.addUser({ weeklyTargetHours: 20 });
  const path = `/web/people/${person.id}`;
  await office.send(path, 'changeHours', { from: '2027-03-01', Mon: '8', Tue: '7,5', Wed: '7:30' });
  const changed = await recordOf(person);
  expect([hoursIn('2027-02', changed), hoursIn('2027-03', changed), changed.weeklyTargetHours]).toEqual([80, 115, 23]);
  await office.send(path, 'removeHours', { removed: '2027-03-01' });
  const restored = await recordOf(person);
  expect([hoursIn('2027-03', restored), restored.weeklyTargetHours]).toEqual([92, 20]);
});

test('a lasting entitlement leaves earlier years as they were', async () => {
  const person = await company.addUser({ contracts: [{ from: '2026-01-01', hoursByWeekday: [8, 8, 8, 8, 8, 0, 0] }] });
  const path = `/web/people/${person.id}`;
  await office.send(`${path}?year=2028`, 'saveHoliday', { entitlement: '30', carriedOver: '2,5', lasting: 'on' });
  await office.send(`${path}?year=2029`, 'saveHoliday', { entitlement: '10' });
  const user = await recordOf(person);
  const book = {
    user,
    accounts: await person.api.list('holiday-account'),
    requests: [],
    calendar: workCalendar(user, []),
  };
  const years = [2026, 2027, 2028, 2029, 2030];
  expect(years.map((year) => holidayYear(year, '2027-03-10', book).available)).toEqual([25, 25, 32.5, 10, 30]);
});

test('adjustments are added and removed', async () => {
  const person = await company.addUser();
  const path = `/web/people/${person.id}`;
  await office.send(path, 'addAdjustment', { date: '2027-01-01', hours: '120:15', note: 'Opening' });
  await office.send(path, 'addAdjustment', { date: '2027-02-01', hours: '-8,5' });
  const unclear = await office.send(path, 'addAdjustment', { form: 'adjust', date: '2027-02-01', hours: '1.250' });
  expect(unclear.fault('hours')).toContain('two ways');
  expect((await recordOf(person)).adjustments.map(({ seconds }) => seconds)).toEqual([432_900, -30_600]);
  await office.send(path, 'removeAdjustment', { date: '2027-01-01', seconds: '432900', note: 'Opening' });
  expect((await recordOf(person)).adjustments).toEqual([{ date: '2027-02-01', seconds: -30_600, note: '' }]);
});

test.each(['resetPassword', 'deactivate'])('%s ends the sign-ins in the app and on the web', async (action) => {
  const person = await company.addUser();
  const browser = await visitAs(server.url, person);
  const [password = person.credentials.password] = passwordsOn(await office.send(`/web/people/${person.id}`, action));
  expect((await person.api.get('/me')).status).toBe(401);
  expect((await browser.get('/web/receipts')).path).toMatch(/sign-in/);
  if (action === 'deactivate') await office.send(`/web/people/${person.id}`, 'reactivate');
  expect((await signInAs(person.credentials.email, password)).id).toBe(person.id);
});

test('the last office user can leave only once there is another', async () => {
  const own = `/web/people/${company.office.id}`;
  const stepDown = { form: 'details', name: 'Test Office', email: 'office@test.example', role: 'employee' };
  expect((await office.send(own, 'saveDetails', stepDown)).fault('role')).toContain('at least one active office user');
  expect((await office.send(own, 'deactivate')).text).toContain('at least one active office user');
  const { id, user } = await company.addUser();
  await office.send(`/web/people/${id}`, 'saveDetails', { name: user.name, email: user.email, role: 'office' });
  expect((await office.send(own, 'saveDetails', stepDown)).path).toBe('/web/receipts');
  expect((await office.get('/web/people')).status).toBe(403);
});

describe('import', () => {
  const PATH = '/web/people/import';
  const HEADER = 'Name;E-Mail;Eintritt;Wochenstunden;Urlaubstage;Resturlaub;Passwort;Abteilung\n';
  const ROWS =
    'Person Ä;a@test.example;01.04.2015;38,5;30;2,5;;Lager\nPerson B;b@test.example;;20;15;;from-the-file;\n';
  const preview = (contents, firstDay = '2027-03-01') =>
    office.send(PATH, 'preview', { form: 'upload', file: new Blob([contents]), firstDay });
  const confirm = (page) =>
    office.send(PATH, 'confirm', { contents: page.value('contents'), firstDay: page.value('firstDay') });

  test('shows what it read, and writes only when that is confirmed', async () => {
    const page = await preview(HEADER + ROWS);
    expect(page.text).toMatch(
      /not used: Abteilung.*2 Person Ä a@test.example 1 Mar 2027 38:30 30 2.5 employee generated/,
    );
    expect(await headCount()).toBe(1);
    const passwords = passwordsOn(await confirm(page));
    expect(passwords).toHaveLength(1);
    const first = await signInAs('a@test.example', passwords[0]);
    expect(await first.api.list('holiday-account')).toMatchObject([
      { year: 2027, entitlementDays: 30, carriedOverDays: 2.5 },
    ]);
    expect((await signInAs('b@test.example', 'from-the-file')).user.contracts[0].from).toBe('2027-03-01');
  });

  test('writes nothing when one row has become wrong since the preview', async () => {
    const page = await preview(HEADER + ROWS);
    await company.addUser({ email: 'b@test.example' });
    expect((await confirm(page)).text).toMatch(
      /Nothing was imported.*3 E-mail b@test.example is in this workspace already/,
    );
    expect(await headCount()).toBe(2);
  });

  test('warns of a start long ago', async () => {
    expect((await preview(HEADER + ROWS.split('\n')[0], '')).text).toContain('would count as missing hours');
  });

  test.each([
    [Buffer.from(HEADER + ROWS, 'latin1'), 'CSV UTF-8'],
    ['x'.repeat(1_100_000), 'at most 1 MB'],
  ])('refuses a file that it cannot read (%#)', async (contents, message) => {
    const token = await office.token();
    const page = await office.post(PATH, { token, form: 'upload', file: new Blob([contents]), do: 'preview' });
    expect(page.fault('file')).toContain(message);
  });
});

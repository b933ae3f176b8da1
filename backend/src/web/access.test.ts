import { newId, startTestServer } from '../../testing/testServer';
import { PAGES } from './pages';
import { createVisitor, uploadReceipt, visitAs } from './testing/visitor';

let clock = Date.now();
const server = await startTestServer({ now: () => clock, trustProxy: 1 });
afterAll(server.close);

const company = await server.createWorkspace();
const [owner, colleague] = [await company.addUser({ name: 'Hidden Person' }), await company.addUser()];
const { project, task, work } = await company.addProject('Hidden Project', 'Hidden Task');
const receipt = await uploadReceipt(owner, { title: 'Hidden Receipt' });
const absence = await owner.api.must('post', '/absences', {
  id: newId(),
  type: 'holiday',
  startDate: '2020-03-02',
  endDate: '2020-03-03',
});
const holiday = await company.office.api.must('post', '/office/public-holidays', {
  date: '2020-05-01',
  name: 'Hidden Holiday',
});
await owner.api.must('post', '/time-entries', { id: newId(), ...work, date: '2020-03-04', seconds: 60 });

const ID_BY_SECTION = { receipts: receipt.id, people: owner.id, projects: project.id };
const pathOf = ({ path }) => `/web${path.replace(':id', () => ID_BY_SECTION[path.split('/')[1]])}`;
const actionsOf = (page) => Object.keys(page.actions ?? {});
const pagesFor = (...access) => PAGES.filter((page) => access.includes(page.access));

/** Enough for any action to succeed, if it were let through. */
const FIELDS = {
  ...{ name: 'Changed', task: 'Changed', title: 'Changed', body: 'Changed', email: 'changed@test.example' },
  ...{ date: '2020-03-04', from: '2020-03-04', removed: '2020-03-04', first: '2020-01-01', last: '2020-12-31' },
  ...{ amount: '1', currency: 'EUR', entitlement: '1', hours: '1', seconds: '1', place: 'DE' },
  ...{ userId: owner.id, toUserId: owner.id, version: absence.version },
};

const stored = () =>
  server.backend.db
    .selectFrom('records')
    .select('body')
    .where('workspace_id', '=', company.id)
    .orderBy('stored_at')
    .execute();
const before = await stored();
afterEach(async () => expect(await stored()).toEqual(before));

test('only receipts and the way in and out are open to others than the office', () => {
  expect(pagesFor('anyone').map(({ path }) => path)).toEqual(['/sign-in']);
  expect(pagesFor('user').map(({ path }) => path)).toEqual([
    '/sign-out',
    '/',
    '/receipts',
    '/receipts/:id',
    '/receipts/:id/image',
  ]);
});

describe.each(pagesFor('user', 'office'))('$path', (page) => {
  const path = pathOf(page);

  test('asks a stranger to sign in', async () => {
    const stranger = createVisitor(server.url);
    expect((await stranger.get(path)).path).toMatch(/^\/web\/sign-in/);
    for (const action of actionsOf(page)) {
      expect((await stranger.post(path, { ...FIELDS, token: await stranger.token(), do: action })).path).toMatch(
        /^\/web\/sign-in/,
      );
    }
  });

  test('gives another workspace nothing and lets it change nothing', async () => {
    const other = await visitAs(server.url, (await server.createWorkspace()).office);
    const shown = await other.get(`${path}?year=2020`);
    expect(shown.status).toBe(page.path.includes(':id') ? 404 : 200);
    expect(shown.markup).not.toContain('Hidden');
    const token = await other.token();
    for (const action of actionsOf(page)) {
      for (const id of [absence.id, holiday.id, task.id]) {
        const reply = await other.post(path, { ...FIELDS, token, do: action, id });
        expect(reply.markup).not.toContain('Hidden');
        expect(reply.status).toBeLessThan(500);
        if (page.path.includes(':id')) expect(reply.status).toBe(404);
      }
    }
  });
});

test.each(pagesFor('office'))('$path refuses an employee', async (page) => {
  const employee = await visitAs(server.url, owner);
  expect((await employee.get(pathOf(page))).status).toBe(403);
  for (const action of actionsOf(page)) {
    const reply = await employee.post(pathOf(page), {
      ...FIELDS,
      token: await employee.token(),
      do: action,
      id: absence.id,
    });
    expect(reply).toMatchObject({ status: 403, text: expect.stringContaining('Only the office') });
  }
});

test.each(PAGES.filter((page) => page.actions))('$path takes only its own forms', async (page) => {
  const office = await visitAs(server.url, company.office);
  const foreignToken = await (await visitAs(server.url, company.office)).token();
  const ownToken = await office.token(pathOf(page));
  for (const action of actionsOf(page)) {
    const fields = { ...FIELDS, ...company.office.credentials, do: action, id: absence.id };
    for (const token of ['', foreignToken])
      expect((await office.post(pathOf(page), { ...fields, token })).status).toBe(403);
    const headers = { 'Sec-Fetch-Site': 'same-site' };
    expect((await office.post(pathOf(page), { ...fields, token: ownToken }, { headers })).status).toBe(403);
  }
});

test("a colleague's receipt is out of reach", async () => {
  const visitor = await visitAs(server.url, colleague);
  expect((await visitor.get('/web/receipts')).text).toContain('No receipt is waiting');
  expect((await visitor.get(`${receipt.path}/image`)).status).toBe(404);
  for (const action of ['save', 'submit', 'discard'])
    expect((await visitor.send(receipt.path, action, FIELDS)).status).toBe(404);
});

describe('signing in', () => {
  test('returns to the page that was asked for, also after a wrong password', async () => {
    const visitor = createVisitor(server.url);
    const { path } = await visitor.get(receipt.path);
    const refused = await visitor.signIn({ credentials: { ...owner.credentials, password: 'a-wrong-one' } }, path);
    expect(refused).toMatchObject({ status: 401, text: expect.stringContaining('e-mail or password is wrong') });
    expect(refused.value('email')).toBe(owner.credentials.email);
    expect(refused.markup).not.toContain('a-wrong-one');
    expect((await visitor.signIn(owner, path)).path).toBe(receipt.path);
  });

  test.each(['//elsewhere.invalid', 'https://elsewhere.invalid/web/x', '/web/../app', '/web/\\elsewhere', '/web//x'])(
    'does not lead on to %s',
    async (next) => {
      const reply = await createVisitor(server.url).signIn(
        company.office,
        `/web/sign-in?${new URLSearchParams({ next })}`,
      );
      expect(reply.path).toBe('/web/');
    },
  );

  test('sets a cookie that scripts cannot read, and that needs HTTPS where the page has it', async () => {
    const sessionCookie = async (headers) =>
      (await createVisitor(server.url, headers).signIn(owner)).setCookies.find((line) =>
        line.startsWith('tth_session'),
      );
    expect(await sessionCookie({})).toMatch(/Path=\/web;.*HttpOnly; SameSite=Lax$/);
    expect(await sessionCookie({ 'X-Forwarded-Proto': 'https' })).toMatch(/HttpOnly; Secure; SameSite=Lax$/);
  });

  test("takes none of the app's tokens, and the API takes no cookie", async () => {
    const visitor = await visitAs(server.url, owner);
    const Authorization = `Bearer ${visitor.cookies.get('tth_session')}`;
    expect((await visitor.get('/me', { headers: { Authorization } })).status).toBe(401);
    visitor.cookies.set('tth_session', owner.tokens.accessToken);
    expect((await visitor.get(receipt.path)).path).toMatch(/sign-in/);
  });

  test('shares its limit with the API', async () => {
    const { office } = await server.createWorkspace();
    for (let tries = 0; tries < 10; tries += 1)
      await server.api.post('/auth/login', { ...office.credentials, password: 'wrong' });
    expect(await createVisitor(server.url).signIn(office)).toMatchObject({
      status: 429,
      text: expect.stringContaining('Too many'),
    });
  });

  test('ends on signing out, also for a copy of the cookie', async () => {
    const visitor = await visitAs(server.url, owner);
    const copy = visitor.cookies.get('tth_session');
    expect((await visitor.send('/web/sign-out', 'signOut')).text).toContain('You are signed out');
    visitor.cookies.set('tth_session', copy);
    expect((await visitor.get(receipt.path)).path).toMatch(/sign-in/);
  });

  test('ends after 30 days', async () => {
    const visitor = await visitAs(server.url, owner);
    clock += 29 * 86_400_000;
    expect((await visitor.get(receipt.path)).path).toBe(receipt.path);
    clock += 2 * 86_400_000;
    expect((await visitor.get(receipt.path)).path).toMatch(/sign-in/);
  });
});
